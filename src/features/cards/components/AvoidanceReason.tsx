import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { InlineNotice } from '@/components/status/InlineNotice';
import { getAdditiveAvoidance, listAvoidanceReasons } from '@/domain/avoidList/avoidedAdditives';
import { useProfiles } from '@/hooks/useProfiles';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';

import type { EntrySubject } from '../cardSubject';

/** Says why an entry is highlighted although the avoid list does not name it. */
export function AvoidanceReason({ subject }: { subject: EntrySubject }): ReactElement | null {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const { colors } = useTheme();
  const { selectedProfile } = useProfiles();
  const usage = subject.match ?? { entryId: subject.id, purpose: subject.purpose, useEntryIds: [] };
  const avoidance = getAdditiveAvoidance(usage, selectedProfile);
  if (avoidance === 'none' || selectedProfile.avoidAdditiveIds.includes(subject.id)) {
    return null;
  }
  const names = listAvoidanceReasons(usage, selectedProfile, language);

  return (
    <InlineNotice
      isAnnounced={false}
      icon={AvoidFlag}
      colorPair={{ foreground: colors.textPrimary, container: colors.highlightContainer }}
      title={t(`cards.avoid.${avoidance}`, { names: formatList(names) })}
    />
  );
}
