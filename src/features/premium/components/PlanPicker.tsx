import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/status/Skeleton';
import { PLAN_IDS, type PlanId } from '@/domain/billing/entitlement';
import type { Plans } from '@/domain/billing/plan';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { PlanOption } from './PlanOption';

const SKELETON_HEIGHT = 98;

interface PlanPickerProps {
  plans: Plans;
  selectedPlanId: PlanId | undefined;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({
  plans,
  selectedPlanId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={t('premium.planGroup')}
      style={isLargeText ? styles.column : styles.row}
    >
      {PLAN_IDS.map((planId) => (
        <View key={planId} style={!isLargeText && styles.cell}>
          <PlanOption
            plan={plans[planId]}
            isSelected={planId === selectedPlanId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(planId)}
          />
        </View>
      ))}
    </View>
  );
}

/** Has the shape of the plans and of the trial timeline below them. */
export function PlansSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')} style={styles.column}>
      <View style={styles.row}>
        {PLAN_IDS.map((planId) => (
          <View key={planId} style={styles.cell}>
            <Skeleton height={SKELETON_HEIGHT} />
          </View>
        ))}
      </View>
      <Skeleton height={SKELETON_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
