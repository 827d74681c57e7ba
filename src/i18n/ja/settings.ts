export const settings = {
  groups: { display: '表示', privacy: 'プライバシー', about: 'このアプリについて' },
  theme: 'テーマ',
  themes: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  /** A language keeps its own name in every translation. */
  languages: { system: '端末に合わせる', ja: '日本語', en: 'English' },
  analytics: '匿名の利用状況を送る',
  analyticsDetail: '写真やラベルの内容は含みません',
  tracking: 'トラッキング',
  trackingStatuses: { notAsked: '未選択', granted: '許可', denied: '許可しない' },
  storageNote:
    '履歴と家族の情報は、この端末にだけ保存されます。機種変更では引き継がれず、アプリを削除すると消えます。',
  dictionary: '辞書を見る',
  dictionaryVersion: '辞書のバージョン',
  dictionarySummary_one: '{{version}} · 添加物{{count}}品目',
  dictionarySummary_other: '{{version}} · 添加物{{count}}品目',
  appVersion: '{{appName}} {{version}}',
};
