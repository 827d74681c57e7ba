import { unwrapListLines } from '../wrappedLines';

describe('unwrapListLines', () => {
  it.each([
    ['inside an ingredient', '砂糖、全粉\n乳、食塩'],
    ['after a separator', '砂糖、\n全粉乳、食塩'],
  ])('removes a line break %s', (_position, text) => {
    expect(unwrapListLines(text)).toBe('砂糖、全粉乳、食塩');
  });

  it('keeps each field of the panel on its own line', () => {
    expect(unwrapListLines('名称 あめ\n原材料名 砂糖、水あ\nめ／香料\n内容量 80g')).toBe(
      '名称 あめ\n原材料名 砂糖、水あめ／香料\n内容量 80g',
    );
  });

  it('keeps a line break on which the analysis depends', () => {
    expect(unwrapListLines('品名 クッキー\n・小麦粉、卵')).toBe('品名 クッキー\n・小麦粉、卵');
  });
});
