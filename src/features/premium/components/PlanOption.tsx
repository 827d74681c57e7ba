import { monthsInYear } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { RadioMark } from '@/components/icons/RadioMark';
import type { Plan } from '@/domain/billing/plan';
import { useFormatList } from '@/i18n/useFormatList';
import { createUseStyles } from '@/theme/createUseStyles';
import { getCardSurface, getEmphasizedOutline } from '@/theme/surfaces';
import { spacing } from '@/theme/tokens';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

/** In both languages, since the Japanese locale's full-width ￥ would not match the store's ¥. */
const PRICE_LOCALE = 'en';

function formatMonthlyEquivalent({ priceAmount, currencyCode }: Plan): string {
  const formatter = new Intl.NumberFormat(PRICE_LOCALE, {
    style: 'currency',
    currency: currencyCode,
  });
  return formatter.format(priceAmount / monthsInYear);
}

export function PlanOption({
  plan,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const styles = useStyles();
  const price = t(`premium.plans.${plan.id}.price`, { price: plan.displayPrice });
  const detail =
    plan.id === 'yearly'
      ? t('premium.monthlyEquivalent', { price: formatMonthlyEquivalent(plan) })
      : t('premium.renewsMonthly');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList([price, detail])}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <AppText variant="bodyBold">{t(`premium.plans.${plan.id}.name`)}</AppText>
        <RadioMark isSelected={isSelected} />
      </View>
      <View style={styles.price}>
        <AppText variant="title">{plan.displayPrice}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(`premium.plans.${plan.id}.unit`)}
        </AppText>
      </View>
      <AppText variant="footnote" color="textSecondary">
        {detail}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  option: { ...getCardSurface(colors), flexGrow: 1, padding: spacing.md },
  selected: getEmphasizedOutline(colors.primary),
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
