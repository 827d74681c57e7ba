import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/buttons/IconButton';
import { AppMark } from '@/components/illustrations/AppMark';
import { useGoBack } from '@/hooks/useGoBack';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, headerRow, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

import { ONBOARDING_STEPS, type OnboardingStep } from '../onboardingRoutes';

export function OnboardingHeader({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const progress = { stepNumber: stepIndex + 1, stepCount: ONBOARDING_STEPS.length };

  return (
    <View style={styles.header}>
      {stepIndex === 0 ? (
        <>
          <AppMark size={32} />
          <AppText
            variant="heading"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.appName}
          >
            {t('common.appName')}
          </AppText>
        </>
      ) : (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progressLabel', progress)}
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.dot,
              index <= stepIndex && styles.reachedDot,
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
        <AppText
          variant="labelBold"
          color="textSecondary"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.progressText}
        >
          {t('onboarding.progress', progress)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  header: headerRow,
  appName: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
  dot: { ...corners.full, width: 12, height: 6, backgroundColor: colors.border },
  reachedDot: { backgroundColor: colors.primary },
  currentDot: { width: 28 },
  progressText: { marginLeft: spacing.xxs },
}));
