import { findRerenderedElements } from '@dev/testing/findRerenderedElements';
import { renderProfileEditor } from '@dev/testing/profileActions';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, openTab, pressButton } from '@dev/testing/userActions';

/** A field with its label, icons and button. Each of these screens has more than 100 elements. */
const MAX_FIELD_ELEMENT_COUNT = 20;

async function countElementsRerenderedByKeystroke(fieldLabel) {
  await enterText(fieldLabel, '1');
  return (await findRerenderedElements(() => enterText(fieldLabel, '12'))).length;
}

it.each(['なまえ', '体重（任意）', '言葉を入力'])(
  "renders only the profile editor's field %s",
  async (fieldLabel) => {
    await renderProfileEditor();

    expect(await countElementsRerenderedByKeystroke(fieldLabel)).toBeLessThan(
      MAX_FIELD_ELEMENT_COUNT,
    );
  },
);

it("renders only History's search field", async () => {
  await renderApp({ scans: Array(5).fill({ rawText: '砂糖、小麦粉' }) });
  await openTab('履歴');

  expect(await countElementsRerenderedByKeystroke('商品名・原材料・添加物で検索')).toBeLessThan(
    MAX_FIELD_ELEMENT_COUNT,
  );
});

it("renders only the dictionary's search field", async () => {
  await renderApp();
  await openTab('履歴');
  await pressButton(/辞書/);

  expect(await countElementsRerenderedByKeystroke('名前・よみ・INS番号で検索')).toBeLessThan(
    MAX_FIELD_ELEMENT_COUNT,
  );
});
