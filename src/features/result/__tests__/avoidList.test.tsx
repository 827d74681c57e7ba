import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo } from 'react-native';

import { openSavedScan } from '@dev/testing/historyActions';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { renderResult } from '@dev/testing/resultActions';
import { scanLabel } from '@dev/testing/scanActions';
import { pressButton, pressControl } from '@dev/testing/userActions';

const HARUTO = { name: 'はると', avoidAllergenIds: ['milk'] };

function renderForHaruto(text, avoidList = {}, settings = {}) {
  return renderResult(text, { profiles: [{ ...HARUTO, ...avoidList }], settings });
}

function getHighlightedItems() {
  return screen.queryAllByLabelText(/、避けたいもの$/);
}

describe('acceptance check 7', () => {
  it('highlights milk and shows 1 in the banner', async () => {
    await scanLabel(await renderApp({ profiles: [HARUTO] }), '砂糖、小麦粉、乳');

    expect(screen.getByRole('button', { name: '乳、義務、乳、避けたいもの' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'はるとの避けたいもの 1件' })).toBeOnTheScreen();
  });
});

describe('with a hit of every kind', () => {
  beforeEach(() =>
    renderForHaruto(
      '全粉乳、バター、カスタード、たらこ／乳化剤、カラメル色素、甘味料（ステビア）\n本品は落花生を含む製品と共通の設備で製造',
      {
        avoidAllergenIds: ['milk', 'egg', 'peanut'],
        avoidAdditiveIds: ['caramel_4', 'vegetable_lecithin'],
        avoidPurposes: ['sweetener'],
        avoidWords: ['タラコ', 'バター'],
      },
    ),
  );

  it('counts exactly the highlighted items', () => {
    expect(screen.getByRole('heading', { name: 'はるとの避けたいもの 6件' })).toBeOnTheScreen();
    expect(getHighlightedItems()).toHaveLength(6);
  });

  it('keeps the reason of each indirect hit in the banner', () => {
    expect(screen.getByText('卵（推定）')).toBeOnTheScreen();
    expect(screen.getByText('落花生（同じ設備）')).toBeOnTheScreen();
    expect(screen.getByText('カラメル色素（可能性あり）')).toBeOnTheScreen();
  });
});

it('announces the banner to a screen reader', async () => {
  await renderForHaruto('全粉乳');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'はるとの避けたいもの 1件、乳',
    { queue: true },
  );
});

it("shows a child's count while Me is selected", async () => {
  await renderForHaruto('全粉乳', {}, { selectedProfileId: null });

  expect(
    screen.getByRole('radio', { name: 'はると、避けたいもの 1件', checked: false }),
  ).toBeOnTheScreen();
});

it('remembers the selected profile', async () => {
  const services = await renderForHaruto('全粉乳', {}, { selectedProfileId: null });

  await pressControl('radio', /^はると/);
  await relaunchApp(services);
  await openSavedScan(/^おやつ/);

  expect(screen.getByRole('heading', { name: 'はるとの避けたいもの 1件' })).toBeOnTheScreen();
});

it('says that having no hits does not prove absence', async () => {
  await renderForHaruto('米、食塩');

  expect(screen.getByText('含まれていないという意味ではありません。')).toBeOnTheScreen();
});

it('leads from an empty avoid list to the editor and back to the new hit', async () => {
  await renderResult('全粉乳');

  await pressButton('登録する');
  await pressControl('checkbox', '乳');
  await pressButton('保存');

  expect(
    await screen.findByRole('heading', { name: 'わたしの避けたいもの 1件' }),
  ).toBeOnTheScreen();
});

it('says "my avoid list" in English', async () => {
  await renderForHaruto('全粉乳', { name: '', isSelf: true }, { language: 'en' });

  expect(screen.getByRole('heading', { name: 'On my avoid list 1 item' })).toBeOnTheScreen();
});

it.each([
  ['砂糖／乳化剤', '「乳化剤」は植物レシチンにも使われる表示名です'],
  ['砂糖、山羊乳', /^「山羊乳」は/],
])('gives %s a note and no highlight', async (text, note) => {
  await renderForHaruto(text, { avoidAdditiveIds: ['vegetable_lecithin'] });

  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(getHighlightedItems()).toEqual([]);
});

it('shows the ingredient in which an own word was found', async () => {
  await renderForHaruto('米、ﾀﾗｺｿｰｽ', { avoidWords: ['たらこ', '.*'] });

  expect(screen.getByLabelText('たらこ、ﾀﾗｺｿｰｽ、避けたいもの')).toBeOnTheScreen();
});

describe('honey', () => {
  function renderForSiblingAged(ageMonths) {
    const birthMonth = format(subMonths(new Date(), ageMonths), 'yyyy-MM');
    return renderResult('小麦粉、はちみつ', { profiles: [HARUTO, { name: 'ゆい', birthMonth }] });
  }

  it('shows the guidance for an infant who is not selected', async () => {
    await renderForSiblingAged(8);

    expect(screen.getByText('1歳未満のご家族：ゆい')).toBeOnTheScreen();
  });

  it('links to the health ministry', async () => {
    await renderForSiblingAged(8);

    await pressControl('link', /厚生労働省/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://www.mhlw.go.jp/stf/seisakunitsuite/bunya/0000161461.html',
    );
  });

  it('shows no guidance after the first birthday', async () => {
    await renderForSiblingAged(13);

    expect(screen.queryByText('はちみつは1歳を過ぎてから')).not.toBeOnTheScreen();
  });
});
