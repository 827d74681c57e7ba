import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { BottomSheet, type BottomSheetProps } from '@/components/sheet/BottomSheet';
import { useActionAfterClose } from '@/components/sheet/useActionAfterClose';
import { InlineNotice } from '@/components/status/InlineNotice';
import {
  DAILY_FREE_SCANS,
  getRemainingDailyCount,
  getRemainingLifetimeCount,
  LIFETIME_FREE_SCANS,
} from '@/domain/quota/quota';
import { useLocalDate } from '@/hooks/useClock';
import type { RootNavigation } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

export function QuotaSheet({
  isOpen,
  onClose,
}: Pick<BottomSheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const quota = useStore(useStores().quota, (state) => state.quota);
  const localDate = useLocalDate();
  const { requestAction, onClosed } = useActionAfterClose(
    () => navigation.navigate('Premium'),
    onClose,
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={t('premium.quota.explanationTitle')}
      hasCloseButton
      actions={
        <Button variant="secondary" label={t('premium.viewPremium')} onPress={requestAction} />
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Gift} />}
          title={t('premium.quota.lifetimeTitle', { scanCount: LIFETIME_FREE_SCANS })}
          detail={t('premium.quota.lifetimeDetail')}
          value={t('premium.quota.remaining', { count: getRemainingLifetimeCount(quota) })}
        />
        <ListRow
          leading={<IconTile icon={Sunrise} />}
          title={t('premium.quota.dailyTitle', { scanCount: DAILY_FREE_SCANS })}
          detail={t('premium.quota.dailyDetail')}
          value={t('premium.quota.remaining', { count: getRemainingDailyCount(quota, localDate) })}
        />
      </ListCard>
      <InlineNotice
        isAnnounced={false}
        title={t('premium.quota.countingTitle')}
        detail={t('premium.quota.countingDetail')}
      />
    </BottomSheet>
  );
}
