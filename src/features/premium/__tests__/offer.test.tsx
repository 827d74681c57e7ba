import { screen } from '@testing-library/react-native';

import { setIsConnected, setSmallWindow } from '@dev/testing/deviceState';
import { pressButton, pressControl } from '@dev/testing/userActions';

import { renderPremium, START_TRIAL } from './renderPremium';

const SUBSCRIBE = 'プレミアムをはじめる';

beforeEach(() => jest.setSystemTime(new Date('2027-01-31T09:41')));

describe('the plans', () => {
  it("show the store's prices, with the yearly plan selected", async () => {
    await renderPremium();

    expect(screen.getByRole('radio', { name: '年額¥3,800、月あたり約¥317' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '月額¥480、1か月ごとに更新' })).not.toBeChecked();
  });

  it('state the first billing date with the price of the selected plan', async () => {
    await renderPremium();

    await pressControl('radio', /^月額/);

    expect(screen.getByText('2027年2月7日から 月額¥480')).toBeOnTheScreen();
  });

  it('state the cancellation deadline with its time', async () => {
    await renderPremium();

    expect(screen.getByText('2月6日')).toBeOnTheScreen();
    expect(screen.getByText(/^9:41までに/)).toBeOnTheScreen();
  });

  it('bill a one-month trial from January 31 on February 28', async () => {
    await renderPremium({ trial: 'month' });

    expect(screen.getByRole('button', { name: '1か月無料ではじめる' })).toBeEnabled();
    expect(screen.getByText('2027年2月28日から 年額¥3,800')).toBeOnTheScreen();
  });

  it('bill from today when there is no trial', async () => {
    await renderPremium({ trial: 'none' });

    expect(screen.getByText('今日から 年額¥3,800')).toBeOnTheScreen();
    expect(screen.queryByText(/無料体験|無料ではじめる/)).not.toBeOnTheScreen();
  });

  it('cannot be bought while they load', async () => {
    await renderPremium({ mode: 'paused' });

    expect(screen.getByLabelText('読み込み中')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });

  it.each([
    ['failing', 'プランを読み込めませんでした'],
    ['unavailable', 'この端末ではストアを利用できません'],
  ])('are replaced by the reason when the store is %s', async (mode, expectedTitle) => {
    await renderPremium({ mode });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();
  });

  it('load on a retry once the connection is back', async () => {
    setIsConnected(false);
    await renderPremium();
    expect(screen.getByText('インターネット接続が必要です')).toBeOnTheScreen();

    setIsConnected(true);
    await pressButton('もう一度読み込む');

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
  });
});

describe('the example result', () => {
  it('analyzes a sample label when the history is empty', async () => {
    await renderPremium();

    expect(await screen.findByText('いちごクリームビスケット')).toBeOnTheScreen();
    expect(screen.getByText('乳化剤')).toBeOnTheScreen();
  });

  it('is the latest scan that has a declared allergen or an additive', async () => {
    const scans = [
      { productName: '白がゆ', rawText: '米、食塩' },
      { productName: 'おかき', rawText: 'もち米、しょうゆ' },
      { productName: 'えびせん', rawText: '米、えび' },
      { productName: 'たまごボーロ', rawText: '砂糖、卵' },
    ];

    await renderPremium({}, { scans });

    expect(await screen.findByText('えびせん')).toBeOnTheScreen();
  });

  it('keeps an avoided allergen and says that it is an excerpt', async () => {
    const profiles = [{ name: 'はると', avoidAllergenIds: ['sesame'] }];

    await renderPremium({}, { profiles, scans: [{ rawText: '小麦粉、卵、えび、かに、ごま' }] });

    expect(await screen.findByLabelText('ごま、避けたいもの')).toBeOnTheScreen();
    expect(screen.getByText('結果の例（5件のうち2件）')).toBeOnTheScreen();
  });
});

describe('the renewal terms', () => {
  it.each([1, 2])('appear once at a font scale of %d', async (fontScale) => {
    setSmallWindow({ fontScale });

    await renderPremium();

    expect(screen.getByText(/^更新の24時間前までに/)).toBeOnTheScreen();
  });

  it.each(['利用規約', 'プライバシー'])('link to %s', async (name) => {
    await renderPremium();

    await pressControl('link', name);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(name, { exact: false });
  });
});
