import { screen } from '@testing-library/react-native';

import * as sectionModule from '@/components/layout/Section';
import { setSmallWindow } from '@dev/testing/deviceState';
import { renderProfileEditor, saveProfile } from '@dev/testing/profileActions';
import { performSystemBack } from '@dev/testing/systemBack';
import { enterQuery, enterText, pressButton, pressControl } from '@dev/testing/userActions';

beforeEach(() => jest.setSystemTime(new Date('2027-03-01T00:00')));

it.each(['なまえ', '体重（任意）', '言葉を入力'])(
  're-renders no section while %s is typed',
  async (label) => {
    const renderSection = jest.spyOn(sectionModule, 'Section');
    await renderProfileEditor();
    expect(renderSection).toHaveBeenCalled();
    renderSection.mockClear();

    await enterText(label, '1');

    expect(renderSection).not.toHaveBeenCalled();
  },
);

it('shows the name error once when large text stacks the fields', async () => {
  setSmallWindow({ fontScale: 2 });
  await renderProfileEditor();

  await enterText('なまえ', '');
  await pressButton('保存');

  expect(screen.getAllByText('なまえを入力してください')).toHaveLength(1);
});

describe('allergens', () => {
  it('counts the mandatory allergens from the data', async () => {
    await renderProfileEditor();

    expect(screen.getByText('表示が義務づけられている9品目')).toBeOnTheScreen();
  });

  it('toggles a tile', async () => {
    const services = await renderProfileEditor({ avoidAllergenIds: ['milk'] });

    await pressControl('checkbox', '乳');
    await pressControl('checkbox', 'カシューナッツ');

    expect(await saveProfile(services)).toMatchObject({ avoidAllergenIds: ['cashew'] });
  });

  it('offers all 30 allergens once expanded', async () => {
    await renderProfileEditor();

    await pressButton('ほか15品目');

    expect(screen.getAllByRole('checkbox')).toHaveLength(30);
  });

  it.each([
    ['gelatin', 'ゼラチン'],
    ['matsutake', 'まつたけ'],
  ])('shows a selected %s while collapsed', async (allergenId, name) => {
    await renderProfileEditor({ avoidAllergenIds: [allergenId] });

    expect(screen.getByRole('checkbox', { name })).toBeChecked();
  });
});

describe('ids that the dictionary lacks', () => {
  const UNKNOWN_IDS = {
    avoidAllergenIds: ['removed_allergen'],
    avoidAdditiveIds: ['removed_additive'],
  };

  it('are kept through an edit', async () => {
    const services = await renderProfileEditor(UNKNOWN_IDS);

    await pressControl('checkbox', '卵');

    expect(await saveProfile(services)).toMatchObject({
      avoidAllergenIds: ['removed_allergen', 'egg'],
      avoidAdditiveIds: ['removed_additive'],
    });
  });

  it('can be removed', async () => {
    const services = await renderProfileEditor(UNKNOWN_IDS);

    await pressButton('辞書にない項目（removed_allergen）を外す');
    await pressButton('辞書にない項目（removed_additive）を外す');

    expect(await saveProfile(services)).toMatchObject({
      avoidAllergenIds: [],
      avoidAdditiveIds: [],
    });
  });
});

describe('additives', () => {
  async function searchPicker(query: string) {
    await pressButton('辞書から選ぶ');
    await enterQuery('名前・よみ・INS番号で検索', query);
  }

  it.each([
    ['Done', () => pressButton('完了')],
    ['the system back action', performSystemBack],
  ])(
    'keeps the choice and the unsaved form when the picker closes by %s',
    async (_description, closePicker) => {
      const services = await renderProfileEditor();
      await enterText('体重（任意）', '15');

      await searchPicker('あすぱるてーむ');
      await pressControl('checkbox', 'アスパルテーム');
      await closePicker();

      expect(await saveProfile(services)).toMatchObject({
        weightKg: 15,
        avoidAdditiveIds: ['aspartame'],
      });
    },
  );

  it('marks a row of the picker when it is chosen', async () => {
    await renderProfileEditor();
    await searchPicker('aspartame');

    await pressControl('checkbox', 'アスパルテーム');

    expect(screen.getByRole('checkbox', { name: 'アスパルテーム' })).toBeChecked();
  });

  it('lists no allergen in the picker', async () => {
    await renderProfileEditor();

    await searchPicker('カシューナッツ');

    expect(screen.getByText('辞書に見つかりませんでした')).toBeOnTheScreen();
  });

  it('saves a whole purpose', async () => {
    const services = await renderProfileEditor();

    await pressButton('用途で選ぶ');
    await pressControl('checkbox', '着色料');
    await pressButton('完了');

    expect(await saveProfile(services)).toMatchObject({ avoidPurposes: ['colour'] });
  });
});

describe('own words', () => {
  async function addWords(text: string) {
    await enterText('言葉を入力', text);
    await pressButton('追加');
  }

  it('makes one chip of each distinct pasted word', async () => {
    await renderProfileEditor({ avoidWords: ['たらこ'] });

    await addWords('そば茶、ﾀﾗｺ\nヘーゼルナッツ');

    expect(screen.getAllByRole('button', { name: /を外す$/ })).toHaveLength(3);
  });

  it('empties the field after adding', async () => {
    await renderProfileEditor();

    await addWords('たらこ');

    expect(screen.getByLabelText('言葉を入力')).toHaveDisplayValue('');
  });

  it('saves a word that was typed but not added', async () => {
    const services = await renderProfileEditor();
    await addWords('たらこ');

    await enterText('言葉を入力', 'そば茶');

    expect(await saveProfile(services)).toMatchObject({ avoidWords: ['たらこ', 'そば茶'] });
  });

  it.each([
    ['typed', () => enterText('言葉を入力', 'そば茶')],
    ['added', () => addWords('そば茶')],
  ])('asks before discarding a word that was %s', async (_description, enterWord) => {
    await renderProfileEditor();
    await enterWord();

    await pressButton('閉じる');

    expect(screen.getByText('変更を破棄しますか？')).toBeOnTheScreen();
  });

  it.each(['.*', '(', '{{name}}', '$t(common.me)', '$&'])(
    'shows %s as plain text',
    async (word) => {
      await renderProfileEditor();

      await addWords(word);

      expect(screen.getByRole('button', { name: `${word}を外す` })).toBeOnTheScreen();
    },
  );

  it('names the limit that a word exceeds', async () => {
    await renderProfileEditor();

    await addWords('あ'.repeat(31));

    expect(screen.getByText('言葉は1つ30文字以内で入力してください')).toBeOnTheScreen();
  });
});

describe('birth month', () => {
  it('saves a month of an earlier year', async () => {
    const services = await renderProfileEditor({ birthMonth: '2024-11' });

    await pressButton(/生まれた月/);
    await pressButton('前の年');
    await pressControl('radio', '2023年4月');

    expect(await saveProfile(services)).toMatchObject({ birthMonth: '2023-04' });
  });

  it('can be cleared', async () => {
    const services = await renderProfileEditor({ birthMonth: '2024-11' });

    await pressButton(/生まれた月/);
    await pressButton('未登録に戻す');

    expect(await saveProfile(services)).toMatchObject({ birthMonth: null });
  });

  describe('in March', () => {
    beforeEach(async () => {
      await renderProfileEditor();
      await pressButton(/生まれた月/);
    });

    it('enables three months of the current year', () => {
      expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(3);
    });

    it('disables the next year', () => {
      expect(screen.getByRole('button', { name: '次の年' })).toBeDisabled();
    });
  });
});
