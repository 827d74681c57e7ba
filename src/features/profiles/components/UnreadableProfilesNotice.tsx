import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { InlineNotice } from '@/components/status/InlineNotice';
import { useStores } from '@/stores/storesContext';

interface UnreadableProfilesNoticeProps {
  onDismiss?: () => void;
}

/** Says that a stored profile is corrupt, so that its missing hits are not taken for no hits. */
export function UnreadableProfilesNotice({
  onDismiss,
}: UnreadableProfilesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const unreadableCount = useStore(useStores().profiles, (state) => state.unreadableCount);
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <InlineNotice
      tone="error"
      title={t('profiles.unreadable.title', { count: unreadableCount })}
      detail={t('profiles.unreadable.detail')}
      action={onDismiss && { label: t('profiles.unreadable.dismiss'), onPress: onDismiss }}
    />
  );
}
