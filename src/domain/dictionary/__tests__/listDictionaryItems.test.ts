import type { Language } from '@/domain/language';

import { listDictionaryItems } from '../listDictionaryItems';

function listIdsInOrder(language: Language, itemIds: string[]) {
  return listDictionaryItems('', 'everything', language)
    .map(({ id }) => id)
    .filter((id) => itemIds.includes(id));
}

it.each([
  ['ja', ['shrimp', 'apple']],
  ['en', ['apple', 'shrimp']],
] as const)('sorts a blank query in the order of %s', (language, expectedIds) => {
  expect(listIdsInOrder(language, ['apple', 'shrimp'])).toEqual(expectedIds);
});

it('sorts DL-Alanine under A', () => {
  expect(listIdsInOrder('en', ['almond', 'dl_alanine'])).toEqual(['dl_alanine', 'almond']);
});

it('keeps the best match of an English query first', () => {
  expect(listDictionaryItems('wheat', 'everything', 'en')[0]?.id).toBe('wheat');
});
