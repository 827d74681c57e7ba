import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { openBrowserAsync } from 'expo-web-browser';

import { setIsConnected } from '@dev/testing/deviceState';
import { renderResult } from '@dev/testing/resultActions';
import { enterText, pressButton, pressControl } from '@dev/testing/userActions';

/** Opens the card of the only additive on a label, for a child of 10 kg. */
async function renderCard(additiveName, profile = {}, scans = []) {
  const services = await renderResult(`砂糖／${additiveName}`, {
    profiles: [{ name: 'はると', weightKg: 10, ...profile }],
    scans,
  });
  await pressButton(additiveName);
  return services;
}

describe('acceptance check 6', () => {
  it('shows 50 mg a day for an ADI of 5 and a weight of 10 kg', async () => {
    await renderCard('アドバンテーム');

    expect(screen.getByText('50 mg/日')).toBeOnTheScreen();
  });
});

describe('the intake guide', () => {
  it('leads from a missing weight to the editor and back to the same card', async () => {
    await renderCard('アドバンテーム', { weightKg: null });
    expect(screen.getByText('体重を入れると目安を表示します')).toBeOnTheScreen();

    await pressButton('体重を入力');
    await enterText('体重（任意）', '12.5');
    await pressButton('保存');

    expect(await screen.findByText('62.5 mg/日')).toBeOnTheScreen();
  });

  it.each(['アドバンテーム', 'カラメル色素'])(
    'explains why %s has no guide under 16 weeks',
    async (additiveName) => {
      await renderCard(additiveName, { birthMonth: format(new Date(), 'yyyy-MM') });

      expect(screen.getByText('生後16週までは目安を表示しません')).toBeOnTheScreen();
      expect(screen.queryByText(/mg\/日/)).not.toBeOnTheScreen();
    },
  );

  it("states a foreign value's year and conditions", async () => {
    await renderCard('安息香酸ナトリウム');

    expect(screen.getByText('JECFAの評価（2021年）')).toBeOnTheScreen();
    expect(
      screen.getByText(/^安息香酸としての量です。.+同じグループ.+日本の評価とは異なる/),
    ).toBeOnTheScreen();
  });

  it("shows another body's different value", async () => {
    await renderCard('食用赤色102号');

    expect(screen.getByText(/ADIは、体重1kgあたり1日0.7mgとされています/)).toBeOnTheScreen();
  });

  it.each([
    ['キサンタンガム', /ADIは「特定しない」と評価されています/],
    ['カンゾウ抽出物', /ADIは設定されていません/],
    ['グリシン', 'この辞書にはADIの記載がありません'],
  ])('says why %s has no number', async (additiveName, sentence) => {
    await renderCard(additiveName);

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  it('gives each member of a class its own guide', async () => {
    await renderCard('カラメル色素');

    expect(screen.getByRole('button', { name: /^ADI 160/ })).toHaveTextContent(/1600 mg\/日/);
  });
});

describe('a collective name', () => {
  it('reveals the rest of its members', async () => {
    await renderCard('乳化剤');

    await pressButton(/^すべて見る/);

    expect(screen.getByRole('button', { name: '卵黄レシチン' })).toBeOnTheScreen();
  });

  it('reveals a long list a page at a time', async () => {
    await renderCard('着色料');

    await pressButton('さらに見る（残り98件）');

    expect(screen.getByRole('button', { name: 'さらに見る（残り58件）' })).toBeOnTheScreen();
  });

  it('titles an incomplete list as examples', async () => {
    await renderCard('乳化剤');

    expect(screen.getByText('この名前で表示できるものの例')).toBeOnTheScreen();
  });

  it("returns from a member's card on Android's back button", async () => {
    await renderCard('乳化剤');
    await pressButton('植物レシチン');

    fireEvent(screen.getByTestId('modal'), 'requestClose');

    expect(screen.getByRole('button', { name: '植物レシチン' })).toBeOnTheScreen();
  });

  it("returns from a member's card", async () => {
    await renderCard('乳化剤');
    await pressButton('植物レシチン');
    expect(screen.getByRole('heading', { name: '植物レシチン' })).toBeOnTheScreen();

    await pressButton('乳化剤に戻る');

    expect(screen.getByText('いくつかの物質をまとめて表示できる名前です')).toBeOnTheScreen();
  });
});

it("keeps a card's content during the exit animation", async () => {
  await renderCard('アドバンテーム');

  fireEvent.press(screen.getByRole('button', { name: '閉じる' }));

  expect(screen.getByText('50 mg/日')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('50 mg/日')).not.toBeOnTheScreen());
});

it('shows no guide when only a component has an ADI', async () => {
  await renderCard('ウコン色素');

  expect(screen.getByText('ADI 3 mg/kg体重/日')).toBeOnTheScreen();
  expect(screen.queryByText('はるとの体重での目安')).not.toBeOnTheScreen();
});

it('does not present the name of a use as a collective name', async () => {
  await renderCard('消泡剤');

  expect(screen.getByText('物質ではなく、用途を表す名前です')).toBeOnTheScreen();
  expect(screen.getByText('この用途で使われるものの例')).toBeOnTheScreen();
});

it('states the date of a delisting', async () => {
  await renderCard('シソ抽出物');

  expect(screen.getByText('2025年8月25日に、既存添加物の名簿から削除されました')).toBeOnTheScreen();
});

it("lists the words found on an allergen's card", async () => {
  await renderResult('全粉乳、砂糖、バター');

  await pressButton('乳、義務、全粉乳');

  expect(screen.getByText('全粉乳、バター')).toBeOnTheScreen();
});

describe('a source link', () => {
  it('opens in the in-app browser', async () => {
    await renderCard('アドバンテーム');

    await pressControl('link', '食品安全委員会');

    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('foodsafetyfscj'));
  });

  it('asks for a connection when offline', async () => {
    await renderCard('アドバンテーム');
    setIsConnected(false);

    await pressControl('link', '食品安全委員会');

    expect(screen.getByText('インターネット接続が必要です')).toBeOnTheScreen();
  });
});

describe('the avoid button', () => {
  it('adds an additive to the selected avoid list', async () => {
    await renderCard('アドバンテーム');

    await pressButton('はるとの避けたいものに追加');

    expect(screen.getByRole('radio', { name: 'はると、避けたいもの 1件' })).toBeOnTheScreen();
  });

  it('removes an allergen from the selected avoid list', async () => {
    await renderResult('全粉乳', { profiles: [{ name: 'はると', avoidAllergenIds: ['milk'] }] });
    await pressButton(/^乳、義務/);

    await pressButton('はるとの避けたいものに登録中');

    expect(screen.getByRole('radio', { name: 'はると、避けたいもの 0件' })).toBeOnTheScreen();
  });

  it('reports a failed save and leaves the list unchanged', async () => {
    const services = await renderCard('アドバンテーム');
    services.keyValueStorage.shouldFailWrite = () => true;

    await pressButton('はるとの避けたいものに追加');

    expect(screen.getByText(/^保存できませんでした/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'はるとの避けたいものに追加' })).toBeOnTheScreen();
  });
});

it.each([
  [
    { avoidPurposes: ['colour'] },
    'カラメル色素、避けたいもの',
    '避けたいものの「着色料」にあたります',
  ],
  [
    { avoidAdditiveIds: ['caramel_4'] },
    'カラメル色素（可能性あり）',
    /「カラメル(IV|Ⅳ)」にあたる可能性があります/,
  ],
])('explains a highlight that comes from %j', async (avoidList, chipName, reason) => {
  await renderResult('砂糖／カラメル色素', { profiles: [{ name: 'はると', ...avoidList }] });

  await pressButton(chipName);

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

describe("the user's own scans", () => {
  beforeEach(() =>
    renderCard('アドバンテーム', {}, [
      { productName: 'ラムネ', rawText: 'ぶどう糖／甘味料（アドバンテーム）' },
      { productName: 'せんべい', rawText: '米、食塩' },
    ]),
  );

  it('lists only the other scans that contain the item', () => {
    const rows = screen.getAllByRole('button', { name: /^(おやつ|ラムネ|せんべい)$/ });

    expect(rows).toHaveLength(1);
    expect(rows[0]).toHaveTextContent(/^ラムネ/);
  });

  it('opens a scan and returns to the card', async () => {
    await pressButton('ラムネ');
    await screen.findByRole('heading', { name: 'ラムネ' });

    await pressButton('戻る');

    expect(await screen.findByText('50 mg/日')).toBeOnTheScreen();
  });
});
