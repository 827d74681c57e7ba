import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvoidFlag } from '@/components/AvoidFlag';
import { InlineNotice } from '@/components/InlineNotice';
import {
  findOverlappingEntries,
  getAdditiveAvoidance,
  isPurposeAvoided,
} from '@/domain/avoidList/avoidedAdditives';
import { getEntryName } from '@/domain/dictionary/entries';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { useProfiles } from '@/hooks/useProfiles';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';

import type { EntrySubject } from '../cardSubject';

/** Says why an entry is highlighted although the avoid list does not name it. */
export function AvoidanceReason({ subject }: { subject: EntrySubject }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { selectedProfile } = useProfiles();
  const { entry, purpose } = subject;
  const avoidance = getAdditiveAvoidance({ entryId: entry.id, purpose }, selectedProfile);
  if (avoidance === 'none' || selectedProfile.avoidAdditiveIds.includes(entry.id)) {
    return null;
  }
  const names = isPurposeAvoided(purpose, selectedProfile)
    ? [PURPOSE_NAMES[purpose][language]]
    : findOverlappingEntries(entry, selectedProfile).map((other) => getEntryName(other, language));

  return (
    <InlineNotice
      isAnnounced={false}
      icon={AvoidFlag}
      colorPair={{ foreground: colors.textPrimary, container: colors.highlightContainer }}
      title={t(`cards.avoid.${avoidance}`, { names: names.join(t('common.listSeparator')) })}
    />
  );
}
