import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { playHaptic } from '@/device/haptics';
import { isFutureMonth, parseBirthMonth, toBirthMonth } from '@/domain/profile/birthMonth';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatDate } from '@/i18n/useFormatDate';
import { createUseStyles } from '@/theme/createUseStyles';
import { getOutlinedSurface } from '@/theme/surfaces';
import { corners, spacing } from '@/theme/tokens';

interface MonthPickerProps {
  birthMonth: string | null;
  onSelect: (birthMonth: string) => void;
}

/** A year stepper above that year's months. Future months are disabled. */
export function MonthPicker({ birthMonth, onSelect }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const [now] = useState(() => new Date());
  const [year, setYear] = useState(
    (birthMonth === null ? now : parseBirthMonth(birthMonth)).getFullYear(),
  );
  const yearLabel = t('profiles.birthMonth.year', { year });
  const monthStarts = Array.from(
    { length: monthsInYear },
    (_, monthIndex) => new Date(year, monthIndex),
  );
  useAnnouncement(yearLabel);

  function renderMonth(monthStart: Date): ReactElement {
    const month = toBirthMonth(monthStart);
    const isFuture = isFutureMonth(month, now);
    const isSelected = month === birthMonth;
    const unselectedColor = isFuture ? 'borderControl' : 'textPrimary';
    return (
      <Touchable
        key={month}
        role="radio"
        aria-label={formatDate(monthStart, 'yearMonth')}
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => {
          playHaptic('selection');
          onSelect(month);
        }}
        style={[styles.month, isFuture && styles.futureMonth, isSelected && styles.selectedMonth]}
      >
        <AppText
          variant={isFuture ? 'body' : 'bodyBold'}
          color={isSelected ? 'onPrimary' : unselectedColor}
        >
          {format(monthStart, t('profiles.birthMonth.monthPattern'))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          isRepeatable
          icon={ChevronLeft}
          label={t('profiles.birthMonth.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="title">{yearLabel}</AppText>
        <IconButton
          isRepeatable
          icon={ChevronRight}
          label={t('profiles.birthMonth.nextYear')}
          isDisabled={year >= now.getFullYear()}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {monthStarts.map(renderMonth)}
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: {
    ...corners.field,
    ...getOutlinedSurface(colors),
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  futureMonth: { backgroundColor: colors.background },
  selectedMonth: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
