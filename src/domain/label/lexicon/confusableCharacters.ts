import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import characterFolding from '../data/characterFolding.json';

const getConfusablesByCharacter = createLazyGetter(() => {
  const confusablesByCharacter = new Map<string, string>();
  for (const group of characterFolding.confusables) {
    for (const character of group) {
      const confusables = confusablesByCharacter.get(character) ?? '';
      confusablesByCharacter.set(character, confusables + group.replace(character, ''));
    }
  }
  return confusablesByCharacter;
});

/**
 * Returns the key characters that OCR often confuses with `character`. Unlike folded look-alikes,
 * they can spell a different word, so a match through one of them is never certain.
 */
export function getConfusableCharacters(character: string): string {
  return getConfusablesByCharacter().get(character) ?? '';
}
