export const comparison = {
  noHits: '文字の一致 0件',
  dash: '—',
  dashNote:
    '「—」は、読み取った文字に見つからなかったものです。含まれていないという意味ではありません。',
  tables: { allergen: 'アレルゲン', word: '$t(common.avoidWords)', additive: '添加物' },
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
