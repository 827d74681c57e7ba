import { toSearchKey } from '../searchKey';

it.each(['バター', 'ばたー', 'ﾊﾞﾀｰ', 'ハ゛ター', 'バ タ\r\nー', 'バ\u200bター'])(
  'gives %j the key of butter',
  (text) => {
    expect(toSearchKey(text)).toBe('ばたー');
  },
);

it('folds the width and case of Latin letters', () => {
  expect(toSearchKey('Ｖ．Ｃ')).toBe('v.c');
});
