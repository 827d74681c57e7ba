export const comparison = {
  title: 'くらべる',
  hitCount_one: '避けたいもの {{count}}件',
  hitCount_other: '避けたいもの {{count}}件',
  noHits: '文字の一致 0件',
  emptyAvoidList: '避けたいものは未登録',
  dash: '—',
  dashNote:
    '「—」は、読み取った文字に見つからなかったものです。含まれていないという意味ではありません。',
  tables: { allergen: 'アレルゲン', word: '登録したことば', additive: '添加物' },
  nothingFound: 'どちらの読み取った文字からも見つかりませんでした',
  presence: {
    declared: 'あり',
    uncertain: '要確認',
    implied: '推定',
    precautionary: '同じ設備',
    possible: '可能性',
    notFound: '見つかりませんでした',
  },
  spokenCell: '{{number}}つ目：{{presence}}',
};
