import { screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';
import type { StorageSeed } from '@dev/seed/seedStorage';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, openTab, pressButton, pressControl } from '@dev/testing/userActions';

async function renderDictionary(seed: StorageSeed = {}) {
  const services = await renderApp(seed);
  await openTab('家族');
  await pressButton('辞書');
  return services;
}

function enterQuery(query: string) {
  return enterText('名前・よみ・INS番号で検索', query);
}

it.each(['あすぱるてーむ', 'ｱｽﾊﾟﾙﾃｰﾑ', 'Aspartame', 'INS 951'])(
  'finds アスパルテーム by %s',
  async (query) => {
    await renderDictionary();

    await enterQuery(query);

    expect(screen.getByRole('button', { name: 'アスパルテーム' })).toBeOnTheScreen();
  },
);

it.each(['アドバンテーム', '乳化剤', 'くるみ'])(
  'opens the card of %s with no scans left',
  async (name) => {
    await renderDictionary({ quota: EXHAUSTED_QUOTA });
    await enterQuery(name);

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

it.each([
  ['アレルゲン', '乳', '乳'],
  ['一括名', '乳', '乳化剤'],
  ['甘味料', 'あどばん', 'アドバンテーム'],
])('keeps a match that belongs to the filter %s', async (filterName, query, name) => {
  await renderDictionary();
  await enterQuery(query);

  await pressControl('radio', filterName);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

describe('when the filter hides every match', () => {
  beforeEach(async () => {
    await renderDictionary();
    await pressControl('radio', '着色料');
    await enterQuery('アドバンテーム');
  });

  it('counts the matches elsewhere', () => {
    expect(screen.getByText('ほかの分類に1件あります。')).toBeOnTheScreen();
  });

  it('offers to search everything', async () => {
    await pressButton('すべてから探す');

    expect(screen.getByRole('button', { name: 'アドバンテーム' })).toBeOnTheScreen();
  });
});

it('says when nothing matches', async () => {
  await renderDictionary();

  await enterQuery('{{name}}');

  expect(screen.getByText('辞書に見つかりませんでした')).toBeOnTheScreen();
});

describe('in English', () => {
  beforeEach(async () => {
    await renderApp({ settings: { language: 'en' } });
    await openTab('Family');
    await pressButton('Dictionary');
  });

  it('shows the name that labels print beside the English one', async () => {
    await enterText('Name or INS number', 'advantame');

    expect(screen.getByRole('button', { name: 'Advantame' })).toHaveTextContent(/アドバンテーム/);
  });
});

it('reports the visit once, without the query', async () => {
  const { analyticsSink } = await renderDictionary();

  await enterQuery('アドバンテーム');

  expect(analyticsSink.queuedEvents).toEqual([{ name: 'dictionaryOpened' }]);
});
