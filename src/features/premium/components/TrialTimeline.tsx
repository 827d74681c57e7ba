import Calendar from 'lucide-react-native/icons/calendar';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconComponent } from '@/components/icons/iconComponent';
import { Card } from '@/components/layout/Card';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { getCancellationDeadline } from '@/domain/billing/trial';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatDate } from '@/i18n/useFormatDate';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

interface StepMarkerProps {
  icon: IconComponent;
  isCurrent?: boolean;
}

function StepMarker({ icon: Icon, isCurrent = false }: StepMarkerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.marker, isCurrent && styles.currentMarker]}>
      <Icon color={isCurrent ? colors.onPrimary : colors.primary} size={iconSizes.small} />
    </View>
  );
}

export function TrialTimeline({ firstBillingDate }: { firstBillingDate: Date }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const deadline = getCancellationDeadline(firstBillingDate);

  const steps = [
    {
      marker: <StepMarker icon={LockOpen} isCurrent />,
      date: t('common.today'),
      caption: t('premium.timeline.trialStarts'),
    },
    {
      marker: <StepMarker icon={Calendar} />,
      date: formatDate(deadline, 'monthDay'),
      caption: t('premium.timeline.deadline', { time: formatDate(deadline, 'time') }),
    },
    {
      marker: <StepMarker icon={CreditCard} />,
      date: formatDate(firstBillingDate, 'monthDay'),
      caption: t('premium.timeline.firstPayment'),
    },
  ];

  if (isLargeText || isNarrowWindow) {
    return (
      <ListCard>
        {steps.map(({ marker, date, caption }) => (
          <ListRow key={caption} leading={marker} title={date} detail={caption} />
        ))}
      </ListCard>
    );
  }
  return (
    <Card style={styles.card}>
      {steps.map(({ marker, date, caption }, index) => (
        <View key={caption} accessible style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            {marker}
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </View>
          <AppText variant="labelBold" align="center">
            {date}
          </AppText>
          <AppText variant="footnote" color="textSecondary" align="center">
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  step: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  marker: {
    ...corners.full,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  currentMarker: { backgroundColor: colors.primary },
}));
