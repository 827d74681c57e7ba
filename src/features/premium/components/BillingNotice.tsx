import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components/icons/iconComponent';
import { InlineNotice } from '@/components/status/InlineNotice';

import type { BillingNoticeType } from '../hooks/useBillingActions';

const APPEARANCES: Record<BillingNoticeType, { icon?: IconComponent; tone?: 'error' }> = {
  offline: { icon: WifiOff },
  pending: { icon: Clock },
  purchaseFailed: { tone: 'error' },
  restored: { icon: RotateCcw },
  nothingToRestore: {},
  restoreFailed: { tone: 'error' },
};

interface BillingNoticeProps {
  type: BillingNoticeType;
  hasDetail?: boolean;
}

export function BillingNotice({ type, hasDetail = true }: BillingNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineNotice
      {...APPEARANCES[type]}
      title={t(`premium.notices.${type}.title`)}
      detail={hasDetail ? t(`premium.notices.${type}.detail`) : undefined}
    />
  );
}
