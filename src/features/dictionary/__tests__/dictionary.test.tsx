import { screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';
import type { StorageSeed } from '@dev/seed/seedStorage';
import { renderProfiles } from '@dev/testing/profileActions';
import { renderApp } from '@dev/testing/renderApp';
import { enterQuery, openTab, pressButton, pressControl } from '@dev/testing/userActions';

async function renderDictionary(seed: StorageSeed = {}) {
  const services = await renderProfiles(seed);
  await pressButton('辞書');
  return services;
}

function searchDictionary(query: string) {
  return enterQuery('名前・よみ・INS番号で検索', query);
}

it.each(['あすぱるてーむ', 'ｱｽﾊﾟﾙﾃｰﾑ', 'Aspartame', 'INS 951'])(
  'finds アスパルテーム by %s',
  async (query) => {
    await renderDictionary();

    await searchDictionary(query);

    expect(screen.getByRole('button', { name: 'アスパルテーム' })).toBeOnTheScreen();
  },
);

it.each(['アドバンテーム', 'くるみ'])('opens the card of %s with no scans left', async (name) => {
  await renderDictionary({ quota: EXHAUSTED_QUOTA });
  await searchDictionary(name);

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each([
  ['アレルゲン', '乳'],
  ['一括名', '乳化剤'],
  ['酸味料', '乳酸'],
])('narrows the matches of 乳 with the filter %s', async (filterName, expectedName) => {
  await renderDictionary();
  await searchDictionary('乳');

  await pressControl('radio', filterName);

  const listedNames = ['乳', '乳化剤', '乳酸'].filter(
    (name) => screen.queryAllByRole('button', { name }).length > 0,
  );
  expect(listedNames).toEqual([expectedName]);
});

describe('when no match belongs to the filter', () => {
  beforeEach(async () => {
    await renderDictionary();
    await pressControl('radio', '着色料');
    await searchDictionary('アドバンテーム');
  });

  it('says so', () => {
    expect(screen.getByText('選んだ分類には、一致する名前がありません')).toBeOnTheScreen();
  });

  it('lists the matches of the other groups', () => {
    expect(screen.getByRole('button', { name: 'アドバンテーム' })).toBeOnTheScreen();
  });
});

it('says when nothing matches', async () => {
  await renderDictionary();

  await searchDictionary('{{name}}');

  expect(screen.getByText('辞書に見つかりませんでした')).toBeOnTheScreen();
});

it('shows the name that labels print beside the English one', async () => {
  await renderApp({ settings: { language: 'en' } });
  await openTab('Family');
  await pressButton('Dictionary');

  await enterQuery('Name or INS number', 'advantame');

  expect(screen.getByRole('button', { name: 'Advantame' })).toHaveTextContent(/アドバンテーム/);
});

it('reports the visit once, without the query', async () => {
  const { analyticsSink } = await renderDictionary();

  await searchDictionary('アドバンテーム');

  expect(analyticsSink.queuedEvents).toEqual([{ name: 'dictionaryOpened' }]);
});
