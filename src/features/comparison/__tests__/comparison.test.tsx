import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { StorageSeed } from '@dev/seed/seedStorage';
import { renderHistory } from '@dev/testing/historyActions';
import { performSystemBack } from '@dev/testing/systemBack';
import { pressButton, pressControl } from '@dev/testing/userActions';

const BISCUIT = {
  productName: 'ビスケット',
  rawText: '小麦粉、ゼラチン、抹茶／香料、着色料（赤102）',
};
const CRACKER = { productName: 'せんべい', rawText: 'うるち米、しょうゆ／香料' };
const JELLY = { productName: 'ゼリー', rawText: '砂糖、ぶどう果汁' };

async function startSelection(seed: StorageSeed = {}) {
  await renderHistory({ scans: [BISCUIT, CRACKER, JELLY], ...seed });
  await pressButton('くらべる');
}

async function renderComparison(seed: StorageSeed = {}) {
  await startSelection(seed);
  await pressControl('checkbox', /^ビスケット/);
  await pressControl('checkbox', /^せんべい/);
  await pressButton('この2つをくらべる');
}

function listRowLabels() {
  return screen
    .getAllByLabelText(/1つ目/)
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}

describe('choosing two scans', () => {
  async function startSelectionFromResult(seed: StorageSeed) {
    await renderHistory(seed);
    await pressButton(/^せんべい/);
    await pressButton('くらべる');
  }

  it('is not offered below two scans', async () => {
    await renderHistory({ scans: [BISCUIT] });

    expect(screen.queryByRole('button', { name: 'くらべる' })).not.toBeOnTheScreen();
  });

  it('cannot be confirmed with one scan', async () => {
    await startSelection();

    await pressControl('checkbox', /^ビスケット/);

    expect(screen.getByRole('button', { name: 'この2つをくらべる' })).toBeDisabled();
  });

  it('deselects a scan at a second press', async () => {
    await startSelection();

    await pressControl('checkbox', /^ビスケット/);
    await pressControl('checkbox', /^ビスケット/);

    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });

  it('replaces the second scan with a third', async () => {
    await startSelection();

    await pressControl('checkbox', /^ゼリー/);
    await pressControl('checkbox', /^せんべい/);
    await pressControl('checkbox', /^ビスケット/);
    await pressButton('この2つをくらべる');

    expect(screen.getByRole('button', { name: /^1、ゼリー/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^2、ビスケット/ })).toBeOnTheScreen();
  });

  it('starts from Result with that scan chosen', async () => {
    await startSelectionFromResult({ scans: [BISCUIT, CRACKER] });

    expect(screen.getByRole('checkbox', { name: /^せんべい/ })).toBeChecked();
  });

  it('asks for another scan when Result has the only one', async () => {
    await startSelectionFromResult({ scans: [CRACKER] });

    expect(screen.getByText('くらべるには、スキャンがもう1つ必要です')).toBeOnTheScreen();
  });

  it('ends at Cancel, although Result started it', async () => {
    await startSelectionFromResult({ scans: [BISCUIT, CRACKER] });

    await pressButton('キャンセル');

    expect(screen.getByRole('heading', { name: '履歴' })).toBeOnTheScreen();
  });

  it('starts from the same Result a second time', async () => {
    await startSelectionFromResult({ scans: [BISCUIT, CRACKER] });
    await pressButton('キャンセル');

    await pressButton(/^せんべい/);
    await pressButton('くらべる');

    expect(screen.getByRole('checkbox', { name: /^せんべい/ })).toBeChecked();
  });

  if (Platform.OS === 'android') {
    it('ends at the back button', async () => {
      await startSelection();

      await performSystemBack();

      expect(screen.getByRole('heading', { name: '履歴' })).toBeOnTheScreen();
    });
  }
});

describe('the comparison', () => {
  it('shows the allergens and additives of both products side by side', async () => {
    await renderComparison();

    expect(listRowLabels()).toEqual([
      '小麦、1つ目：あり、2つ目：推定',
      '大豆、1つ目：見つかりませんでした、2つ目：推定',
      'ゼラチン、1つ目：あり、2つ目：見つかりませんでした',
      '食用赤色102号、1つ目：あり、2つ目：見つかりませんでした',
      '香料、1つ目：あり、2つ目：あり',
    ]);
  });

  it('puts avoided allergens, words and purposes first in their tables', async () => {
    await renderComparison({
      profiles: [
        {
          name: 'はると',
          avoidAllergenIds: ['gelatin'],
          avoidWords: ['抹茶'],
          avoidPurposes: ['flavouring'],
        },
      ],
    });

    expect(listRowLabels().map((label) => label.split('、1つ目')[0])).toEqual([
      'ゼラチン、避けたいもの',
      '小麦',
      '大豆',
      '抹茶、避けたいもの',
      '香料、避けたいもの',
      '食用赤色102号',
    ]);
  });

  it("counts each product's hits for the person who is chosen", async () => {
    await renderComparison({
      profiles: [{ name: 'はると' }, { name: 'ゆい', avoidAllergenIds: ['soybean'] }],
    });

    await pressControl('radio', /^ゆい、避けたいもの ?1件/);

    expect(screen.getByRole('button', { name: '1、ビスケット、文字の一致 0件' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2、せんべい、避けたいもの 1件' })).toBeOnTheScreen();
  });

  it('shows a read warning under the name of its product', async () => {
    await renderComparison({
      scans: [BISCUIT, { ...CRACKER, rawText: 'うるち米、（一部に小麦・' }],
    });

    expect(screen.getByRole('heading', { name: 'せんべい' })).toBeOnTheScreen();
    expect(screen.getByText('文字が途中で切れているようです')).toBeOnTheScreen();
  });

  it('shows the honey guidance for an infant who is not selected', async () => {
    await renderComparison({
      scans: [BISCUIT, { ...CRACKER, rawText: 'うるち米、はちみつ' }],
      profiles: [{ name: 'はると' }, { name: 'ゆい', birthMonth: format(new Date(), 'yyyy-MM') }],
    });

    expect(screen.getByText('はちみつは1歳を過ぎてから')).toBeOnTheScreen();
  });

  it('keeps both tables when neither label has an item', async () => {
    await renderComparison({
      scans: [BISCUIT, CRACKER].map((scan) => ({ ...scan, rawText: '砂糖' })),
    });

    expect(screen.getAllByText('どちらの読み取った文字からも見つかりませんでした')).toHaveLength(2);
  });

  it('opens the card of a row', async () => {
    await renderComparison();

    await pressButton(/^食用赤色102号/);

    expect(await screen.findByRole('heading', { name: '食用赤色102号' })).toBeOnTheScreen();
  });

  it('opens the Result of a product', async () => {
    await renderComparison();

    await pressButton(/^2、せんべい/);

    expect(screen.getByRole('heading', { name: '結果' })).toBeOnTheScreen();
  });
});
