import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { getAdditiveLabel } from '../getAdditiveLabel';

it.each([
  ['赤102', 'ja', { name: '食用赤色102号' }],
  ['調味料（アミノ酸等）', 'ja', { name: '調味料（アミノ酸等）' }],
  ['重曹', 'ja', { name: '炭酸水素ナトリウム', printedText: '重曹' }],
  ['ミョウバン', 'ja', { name: '硫酸アルミニウムカリウム', printedText: 'ミョウバン' }],
  ['赤102', 'en', { name: 'Red No. 102', printedText: '赤102' }],
])('labels %s in %s as %j', (printedText, language, expected) => {
  const [match] = analyzeLabel(`砂糖／${printedText}`).additives;

  expect(getAdditiveLabel(match, language)).toEqual(expected);
});
