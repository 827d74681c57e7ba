export const result = {
  title: '結果',
  editText: '文字を修正',
  savedAt: '{{time}} に保存',
  rename: '名前を変更',
  productName: '商品名',
  saveFailed: {
    title: '履歴に保存できませんでした',
    detail: 'この結果は、アプリを閉じるまで見られます。端末の空き容量をご確認ください。',
  },
  missing: {
    title: 'スキャンが見つかりません',
    message: '削除されたか、読み込めなくなっています。',
    openHistory: '履歴を見る',
  },
  loadFailed: {
    title: '結果を読み込めませんでした',
    message: '保存した内容は、そのまま残っています。',
  },
  profileSelector: 'だれの避けたいものを見るか',
  banner: {
    title: '{{name}}の避けたいもの',
    title_me: 'わたしの避けたいもの',
    unit_one: '件',
    unit_other: '件',
    noHits: '読み取った文字の中では、{{name}}の避けたいものと一致しませんでした',
    noHits_me: '読み取った文字の中では、わたしの避けたいものと一致しませんでした',
    noHitsDetail: '含まれていないという意味ではありません。',
    emptyList: '避けたいものを登録すると、ここに表示します',
    register: '登録する',
  },
  hitLabels: {
    uncertain: '{{name}}（要確認）',
    implied: '{{name}}（推定）',
    precautionary: '{{name}}（同じ設備）',
    possible: '{{name}}（可能性あり）',
  },
  notes: {
    mentionedWord: 'ラベルに「{{printedText}}」とあります。前後の文をご確認ください',
    collectiveName: '「{{printedText}}」は{{names}}にも使われる表示名です',
    relatedFood:
      '「{{printedText}}」は、{{names}}のアレルゲン表示ではありませんが、関連する可能性があります',
  },
  honey: {
    title: 'はちみつは1歳を過ぎてから',
    infants: '1歳未満のご家族：{{names}}',
    found: 'ラベルか商品名に「{{printedText}}」とあります。',
    guidance:
      '厚生労働省は、乳児ボツリヌス症を防ぐため、1歳未満の赤ちゃんには、はちみつやはちみつ入りの食品・飲料を与えないよう案内しています。通常の加熱や調理では防げません。',
  },
  nothingFound: '読み取った文字からは見つかりませんでした',
  allergens: {
    title: 'アレルゲン',
    count_one: '{{count}}品目',
    count_other: '{{count}}品目',
    precautionaryStatement: '注意書き',
    tierNote:
      '義務・推奨は表示の区分です。推奨の品目は、含まれていても表示されないことがあります。',
  },
  additives: {
    title: '添加物',
    count_one: '{{count}}件・用途別',
    count_other: '{{count}}件・用途別',
    collective: '一括名',
    possible: '可能性あり',
  },
  readText: {
    legend: {
      avoided: '避けたいもの',
      allergen: 'アレルゲン',
      indirect: '推定・設備',
      additive: '添加物',
    },
  },
  unmatched: {
    title: '辞書にない語',
    count_one: '{{count}}語',
    count_other: '{{count}}語',
    note: '食品そのものの名前や、読み違いも含まれます。',
    suggestion: '「{{printedText}}」は「{{replacement}}」ですか？',
    omitted: 'ほか{{omittedCount}}語',
    fix: '直す',
    fixed: '「{{replacement}}」に直しました',
  },
  scanAnother: 'つづけてスキャン',
};
