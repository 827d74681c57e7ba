export const dictionary = {
  title: '辞書',
  searchPlaceholder: '名前・よみ・INS番号で検索',
  filters: { all: 'すべて', allergen: 'アレルゲン', collective: '一括名' },
  allergenDetail: 'アレルゲン · {{tier}}',
  insNumbers: 'INS\u00a0{{insNumbers}}',
  noResults: '辞書に見つかりませんでした',
  noResultsHint: 'ひらがなや、名前の一部でも探せます。',
  noResultsInFilter: '選んだ分類には、一致する名前がありません',
  otherResults_one: 'ほかの分類の{{count}}件を表示しています。',
  otherResults_other: 'ほかの分類の{{count}}件を表示しています。',
};
