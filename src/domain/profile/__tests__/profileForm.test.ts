import { EMPTY_PROFILE_DETAILS, type ProfileDetails } from '../profile';
import {
  createProfileFormSchema,
  type ProfileFormValues,
  toProfileFormValues,
} from '../profileForm';

function parseForm(values: Partial<ProfileFormValues>, isSelf = false) {
  return createProfileFormSchema({ isSelf }).safeParse({
    ...toProfileFormValues(EMPTY_PROFILE_DETAILS),
    name: 'はると',
    ...values,
  });
}

function listErrors(values: Partial<ProfileFormValues>) {
  return (
    parseForm(values).error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? []
  );
}

function generateWords(count: number) {
  return Array.from({ length: count }, (_, index) => `word${index}`);
}

it('returns an unedited profile unchanged', () => {
  const details: ProfileDetails = {
    name: 'はると',
    weightKg: 14.5,
    birthMonth: '2023-11',
    avoidAllergenIds: ['milk', 'removed_allergen'],
    avoidAdditiveIds: ['removed_additive'],
    avoidPurposes: ['colour'],
    avoidWords: ['たらこ'],
  };

  expect(parseForm(toProfileFormValues(details)).data).toEqual(details);
});

it('reports every invalid field at once', () => {
  expect(listErrors({ name: '', weightText: '0' })).toEqual([
    'name: nameRequired',
    'weightText: weightInvalid',
  ]);
});

describe('name', () => {
  it('is trimmed', () => {
    expect(parseForm({ name: '　はると ' }).data?.name).toBe('はると');
  });

  it.each(['', '　', '\u200b'])('cannot be %j for a child', (name) => {
    expect(listErrors({ name })).toEqual(['name: nameRequired']);
  });

  it('can be blank when isSelf is true', () => {
    expect(parseForm({ name: ' ' }, true).data?.name).toBe('');
  });

  it('can have 30 code points', () => {
    expect(listErrors({ name: '𠮷'.repeat(30) })).toEqual([]);
  });

  it('cannot have 31 code points', () => {
    expect(listErrors({ name: 'あ'.repeat(31) })).toEqual(['name: nameTooLong']);
  });
});

it('stores a blank weight as null', () => {
  expect(parseForm({ weightText: '　' }).data?.weightKg).toBeNull();
});

describe('birthMonth', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) }));
  afterEach(() => jest.useRealTimers());

  it('can be the current local month', () => {
    expect(listErrors({ birthMonth: '2027-01' })).toEqual([]);
  });

  it('cannot be the next month', () => {
    expect(listErrors({ birthMonth: '2027-02' })).toEqual(['birthMonth: birthMonthInFuture']);
  });
});

describe('pendingWordsText', () => {
  it('is saved with the added words', () => {
    expect(
      parseForm({ avoidWords: ['たらこ'], pendingWordsText: 'そば茶' }).data?.avoidWords,
    ).toEqual(['たらこ', 'そば茶']);
  });

  it('can hold a word of 30 characters', () => {
    expect(listErrors({ pendingWordsText: 'あ'.repeat(30) })).toEqual([]);
  });

  it('cannot hold a word of 31 characters', () => {
    expect(listErrors({ pendingWordsText: 'あ'.repeat(31) })).toEqual([
      'pendingWordsText: wordTooLong',
    ]);
  });

  it('can add the 50th word', () => {
    expect(listErrors({ avoidWords: generateWords(49), pendingWordsText: 'たらこ' })).toEqual([]);
  });

  it('cannot add a 51st word', () => {
    expect(listErrors({ avoidWords: generateWords(50), pendingWordsText: 'たらこ' })).toEqual([
      'pendingWordsText: tooManyWords',
    ]);
  });
});
