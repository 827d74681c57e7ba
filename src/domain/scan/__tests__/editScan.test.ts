import { buildScan } from '@dev/seed/seedScans';

import { editScan } from '../editScan';

const MISREAD_LABEL = '名称 ビスケツト\n原材料名 小麦粉、砂糖';
const CORRECTED_LABEL = '名称 ビスケット\n原材料名 小麦粉、砂糖';

it('updates a name that came from the label when the text is corrected', () => {
  const scan = buildScan({ rawText: MISREAD_LABEL });

  expect(editScan(scan, { editedText: CORRECTED_LABEL }).productName).toBe('ビスケット');
});

it("keeps the user's name when the text is corrected", () => {
  const scan = buildScan({ rawText: MISREAD_LABEL, productName: 'おやつ' });

  expect(editScan(scan, { editedText: CORRECTED_LABEL }).productName).toBe('おやつ');
});

it.each([null, '', '　 '])("returns to the label's name for productName=%j", (productName) => {
  const scan = buildScan({ rawText: CORRECTED_LABEL, productName: 'おやつ' });

  expect(editScan(scan, { productName }).productName).toBe('ビスケット');
});

it('returns to the recognized text for editedText=null', () => {
  const scan = buildScan({ rawText: '小麦粉', editedText: '全粉乳' });

  expect(editScan(scan, { editedText: null }).allergenIds).toEqual(['wheat']);
});

it('keeps a field whose change is undefined', () => {
  const scan = buildScan({ rawText: '小麦粉', imageFileNames: ['label.jpg'] });

  expect(editScan(scan, { imageFileNames: undefined }).imageFileNames).toEqual(['label.jpg']);
});
