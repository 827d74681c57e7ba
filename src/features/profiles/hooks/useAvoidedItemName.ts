import { useTranslation } from 'react-i18next';

import { findAllergen } from '@/domain/dictionary/allergens';
import { findEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import { PURPOSES } from '@/domain/dictionary/purpose';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import type { AvoidList } from '@/domain/profile/profile';
import { useLanguage } from '@/i18n/useLanguage';

/** Names a value of an avoid list. An id that this dictionary version lacks is named as such. */
export function useAvoidedItemName(): (listName: keyof AvoidList, value: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  function findName(listName: keyof AvoidList, value: string): string | undefined {
    switch (listName) {
      case 'avoidAllergenIds': {
        const allergen = findAllergen(value);
        return allergen && getDisplayName(allergen, language);
      }
      case 'avoidAdditiveIds': {
        const entry = findEntry(value);
        return entry && getDisplayName(entry, language);
      }
      case 'avoidPurposes': {
        const purpose = PURPOSES.find((other) => other === value);
        return (
          purpose &&
          t('profiles.wholePurpose', { purpose: PURPOSE_NAMES[purpose][language].toLowerCase() })
        );
      }
      case 'avoidWords':
        return value;
    }
  }

  return (listName, value) => findName(listName, value) ?? t('profiles.unknownItem', { id: value });
}
