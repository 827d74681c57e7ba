import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderProfileEditor, renderProfiles, saveProfile } from '@dev/testing/profileActions';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { readStoredProfiles } from '@dev/testing/storedState';
import { performSystemBack } from '@dev/testing/systemBack';
import {
  doubleTapButton,
  enterQuery,
  enterText,
  openTab,
  pressButton,
} from '@dev/testing/userActions';

const WEIGHT_RULE = '体重は1〜200 kg、小数第1位までで入力してください';

function waitUntilEditorCloses() {
  return waitFor(() => expect(screen.queryByLabelText('なまえ')).not.toBeOnTheScreen());
}

async function renderNewProfileEditor() {
  const services = await renderProfiles();
  await pressButton('家族を追加');
  return services;
}

async function openAdvantameCard() {
  await pressButton('辞書');
  await enterQuery('名前・よみ・INS番号で検索', 'アドバンテーム');
  await pressButton(/アドバンテーム/);
}

describe('the list', () => {
  it('has Me on a fresh install', async () => {
    await renderProfiles();

    expect(screen.getByRole('button', { name: /わたし/ })).toHaveTextContent(
      /体重は未登録 · 避けたいものは未登録/,
    );
  });

  it('shows the weight and every kind of avoided item', async () => {
    await renderProfiles({
      profiles: [
        {
          name: 'はると',
          weightKg: 14.5,
          avoidAllergenIds: ['milk'],
          avoidAdditiveIds: ['aspartame'],
          avoidPurposes: ['colour'],
          avoidWords: ['たらこ'],
        },
      ],
    });

    expect(screen.getByRole('button', { name: /はると/ })).toHaveTextContent(
      /14.5 kg · 避けたいもの 4件乳たらこ着色料すべてアスパルテーム/,
    );
  });

  it('summarizes the items beyond the eighth', async () => {
    await renderProfiles({ profiles: [{ name: 'はると', avoidWords: [...'abcdefghij'] }] });

    expect(screen.getByText('ほか2件')).toBeOnTheScreen();
  });
});

describe('an unreadable profile', () => {
  const NOTICE = '家族の情報を1人分読み込めませんでした';

  beforeEach(async () => {
    const services = await renderApp();
    services.keyValueStorage.entries.set('profile:corrupt', '{');
    await relaunchApp(services);
    await openTab('家族');
  });

  it('is reported', () => {
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('is no longer reported after a confirmed dismissal', async () => {
    await pressButton('このお知らせを消す');
    await pressButton('お知らせを消す');

    await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
  });
});

describe('saving', () => {
  it('adds a child to the list, with the weight normalized', async () => {
    await renderNewProfileEditor();

    await enterText('なまえ', 'ゆい');
    await enterText('体重（任意）', '１２．５kg');
    await pressButton('保存');

    expect(await screen.findByRole('button', { name: /ゆい/ })).toHaveTextContent(/12\.5 kg/);
  });

  it('creates one profile on a double tap', async () => {
    const services = await renderNewProfileEditor();
    await enterText('なまえ', 'ゆい');

    await doubleTapButton('保存');

    expect(await readStoredProfiles(services)).toHaveLength(1);
  });

  it('requires a name for a child', async () => {
    await renderNewProfileEditor();

    await pressButton('保存');

    expect(screen.getByText('なまえを入力してください')).toBeOnTheScreen();
  });

  it('requires no name for Me', async () => {
    const services = await renderProfiles();
    await pressButton(/わたし/);

    await enterText('体重（任意）', '52');

    expect(await saveProfile(services)).toMatchObject({ isSelf: true, name: '', weightKg: 52 });
  });

  describe('when the write fails', () => {
    async function failSave() {
      const services = await renderProfileEditor();
      await enterText('体重（任意）', '15');
      services.keyValueStorage.shouldFailWrite = () => true;
      await pressButton('保存');
      services.keyValueStorage.shouldFailWrite = () => false;
      return services;
    }

    it('shows an error notice', async () => {
      await failSave();

      expect(screen.getByText('保存できませんでした')).toBeOnTheScreen();
    });

    it('keeps the input for a retry', async () => {
      const services = await failSave();

      expect(await saveProfile(services)).toMatchObject({ weightKg: 15 });
    });
  });
});

describe('the weight field', () => {
  async function enterInvalidWeight() {
    const services = await renderProfileEditor({ weightKg: 14.5 });
    await enterText('体重（任意）', '245');
    return services;
  }

  it('shows no error while the user types', async () => {
    await enterInvalidWeight();

    expect(screen.queryByText(WEIGHT_RULE)).not.toBeOnTheScreen();
  });

  it('names the rule on blur', async () => {
    await enterInvalidWeight();

    await act(async () => fireEvent(screen.getByLabelText('体重（任意）'), 'blur'));

    expect(screen.getByText(WEIGHT_RULE)).toBeOnTheScreen();
  });

  it('blocks the save while it is invalid', async () => {
    const services = await enterInvalidWeight();

    expect(await saveProfile(services)).toMatchObject({ weightKg: 14.5 });
  });

  it('clears the error at the next edit', async () => {
    await enterInvalidWeight();
    await pressButton('保存');

    await enterText('体重（任意）', '24');

    expect(screen.queryByText(WEIGHT_RULE)).not.toBeOnTheScreen();
  });

  it('has the focus when a card asks for the weight', async () => {
    await renderProfiles();
    await openAdvantameCard();

    await pressButton('体重を入力');

    await waitFor(() =>
      expect(jest.mocked(TextInput.prototype.focus).mock.contexts[0]).toHaveProperty(
        'props.aria-label',
        '体重（任意）',
      ),
    );
  });
});

describe.each([
  ['the close button', () => pressButton('閉じる')],
  ['the system back action', performSystemBack],
])('leaving by %s', (_description, leaveEditor) => {
  async function leaveWithEdit() {
    const services = await renderProfileEditor();
    await enterText('なまえ', 'はるき');
    await leaveEditor();
    return services;
  }

  it('closes an unedited form without a question', async () => {
    await renderProfileEditor();

    await leaveEditor();

    expect(screen.queryByLabelText('なまえ')).not.toBeOnTheScreen();
  });

  it('keeps the edit when the user continues editing', async () => {
    await leaveWithEdit();

    await pressButton('編集をつづける');

    expect(screen.getByLabelText('なまえ')).toHaveDisplayValue('はるき');
  });

  it('discards the edit after confirmation', async () => {
    const services = await leaveWithEdit();

    await pressButton('破棄する');
    await waitUntilEditorCloses();

    expect(await readStoredProfiles(services)).toMatchObject([{ name: 'はると' }]);
  });
});

describe('deletion', () => {
  async function deleteChild() {
    await pressButton('はるとを削除');
    await pressButton('削除する');
  }

  it('removes the profile, even with unsaved edits', async () => {
    const services = await renderProfileEditor();
    await enterText('体重（任意）', '15');

    await deleteChild();
    await waitUntilEditorCloses();

    expect(await readStoredProfiles(services)).toEqual([]);
  });

  it('keeps the profile when canceled', async () => {
    const services = await renderProfileEditor();

    await pressButton('はるとを削除');
    await pressButton('キャンセル');
    await waitFor(() => expect(screen.queryByText('はるとを削除しますか？')).not.toBeOnTheScreen());

    expect(await readStoredProfiles(services)).toHaveLength(1);
  });

  it('selects Me when the deleted profile was selected', async () => {
    await renderProfileEditor();

    await deleteChild();
    await openAdvantameCard();

    expect(screen.getByRole('button', { name: /わたしの避けたいもの/ })).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await renderProfileEditor();
    services.keyValueStorage.shouldFailWrite = () => true;

    await deleteChild();

    expect(
      await screen.findByText('削除できませんでした。もう一度お試しください'),
    ).toBeOnTheScreen();
  });

  it('is not offered for Me', async () => {
    await renderProfiles();

    await pressButton(/わたし/);

    expect(screen.queryByRole('button', { name: /削除/ })).not.toBeOnTheScreen();
  });
});
