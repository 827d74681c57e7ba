import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { OnboardingHeader } from '../components/OnboardingHeader';
import { ResultPreview } from '../components/ResultPreview';
import { StepTitle } from '../components/StepTitle';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import type { OnboardingNavigation } from '../onboardingRoutes';

const NOTICES = [
  { name: 'privacy', icon: Smartphone },
  { name: 'misreads', icon: Eye },
  { name: 'medical', icon: Stethoscope },
] as const;

export function WelcomeStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<OnboardingNavigation>();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();

  return (
    <ScrollScreen
      gap={spacing.lg}
      header={<OnboardingHeader step="WelcomeStep" />}
      footer={
        <>
          <Button
            label={t('onboarding.welcome.next')}
            onPress={() => navigation.navigate('ChildStep')}
          />
          <Button
            label={t('legal.privacy.title')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Privacy')}
          />
        </>
      }
    >
      {!isCompact && <ResultPreview />}
      <StepTitle title={t('onboarding.welcome.title')} />
      <ListCard>
        {NOTICES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`onboarding.welcome.${name}.title`)}
            detail={t(`onboarding.welcome.${name}.detail`)}
          />
        ))}
      </ListCard>
      {isCompact && !isLargeText && <ResultPreview />}
    </ScrollScreen>
  );
}
