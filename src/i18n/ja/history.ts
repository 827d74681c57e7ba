export const history = {
  openDictionary: '辞書を開く',
  row: {
    /** The two halves of one line, which can wrap only between them. */
    allergenCount_zero: 'アレルゲン見つからず・',
    allergenCount_one: 'アレルゲン {{count}}・',
    allergenCount_other: 'アレルゲン {{count}}・',
    additiveCount_one: '添加物 {{count}}',
    additiveCount_other: '添加物 {{count}}',
    notSaved: '保存できていません',
  },
  profileMenu: {
    label: '{{name}}の避けたいもの',
    label_me: 'わたしの避けたいもの',
    title: 'だれの分を数えますか？',
  },
  search: {
    placeholder: '商品名・原材料・添加物で検索',
    resultCount_one: '{{count}}件',
    resultCount_other: '{{count}}件',
    partialResultCount_one: '{{count}}件・検索中…',
    partialResultCount_other: '{{count}}件・検索中…',
    noResults: '「{{query}}」に一致する履歴はありません',
    noResultsHint: '「着色料」などの用途でも探せます。',
  },
  empty: {
    title: 'まだスキャンがありません',
    message: '調べたラベルはここに保存され、\nあとから検索できます。',
  },
  scan: 'スキャンする',
  deletion: {
    deleted: '1件を削除しました',
  },
  loadFailed: {
    message: '保存した履歴は消えていません。',
    partialMessage: '表示しているのは一部です。保存した履歴は消えていません。',
  },
  unreadable: {
    title_one: '読み込めない履歴が{{count}}件あります',
    title_other: '読み込めない履歴が{{count}}件あります',
    message: 'データと写真は消さずに残しています。ほかの履歴はそのまま使えます。',
  },
  saveFailed: {
    title_one: '保存できていないスキャンが{{count}}件あります',
    title_other: '保存できていないスキャンが{{count}}件あります',
    message: 'アプリを閉じると、保存できていない内容は消えます。端末の空き容量をご確認ください。',
    retry: 'もう一度保存',
  },
  selection: {
    title: '2つ選ぶ',
    confirm: 'この2つをくらべる',
    needsAnotherScan: 'くらべるには、スキャンがもう1つ必要です',
  },
};
