import ChartColumn from 'lucide-react-native/icons/chart-column';
import ImageOff from 'lucide-react-native/icons/image-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import type { IconComponent } from '@/components/icons/iconComponent';
import { IconTile } from '@/components/icons/IconTile';
import { StateIllustration } from '@/components/illustrations/StateIllustration';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { AnalyticsSwitchRow } from '@/features/settings';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme/tokens';

import { OnboardingHeader } from '../components/OnboardingHeader';
import { StepTitle } from '../components/StepTitle';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useOnboardingCompletion } from '../hooks/useOnboardingCompletion';

export function PrivacyStep(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { hasTrackingPrompt, isCompleting, completeOnboarding } = useOnboardingCompletion();
  const isNarrowWindow = useIsNarrowWindow();

  // A narrow row has no room for both a tile and the switch.
  function getIconProps(icon: IconComponent): Pick<ListRowProps, 'icon' | 'leading'> {
    return isNarrowWindow ? { icon } : { leading: <IconTile icon={icon} /> };
  }

  return (
    <ScrollScreen
      gap={spacing.screen}
      header={<OnboardingHeader step="PrivacyStep" />}
      footer={
        <Button
          label={t('onboarding.privacy.next')}
          isBusy={isCompleting}
          onPress={() => void completeOnboarding()}
        />
      }
    >
      {!isCompact && <StateIllustration icon={SlidersHorizontal} />}
      {hasTrackingPrompt ? (
        <StepTitle
          title={t('onboarding.privacy.title')}
          message={t('onboarding.privacy.message')}
        />
      ) : (
        <StepTitle title={t('onboarding.privacy.titleWithoutPrompt')} />
      )}
      <ListCard>
        <AnalyticsSwitchRow
          {...getIconProps(ChartColumn)}
          detail={t('onboarding.privacy.analyticsDetail')}
        />
        <ListRow
          {...getIconProps(ImageOff)}
          title={t('onboarding.privacy.noContent.title')}
          detail={t('onboarding.privacy.noContent.detail')}
        />
        <ListRow {...getIconProps(MegaphoneOff)} title={t('onboarding.privacy.noAccount')} />
      </ListCard>
    </ScrollScreen>
  );
}
