import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import {
  AllergenPicker,
  NameAndWeightFields,
  type ProfileForm,
  SaveFailedNotice,
} from '@/features/profiles';
import { useProfiles } from '@/hooks/useProfiles';
import { spacing } from '@/theme/tokens';

import { OnboardingHeader } from '../components/OnboardingHeader';
import { SkipChildButton } from '../components/SkipChildButton';
import { StepTitle } from '../components/StepTitle';
import type { OnboardingNavigation } from '../onboardingRoutes';

export function ChildStep({ childForm }: { childForm: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<OnboardingNavigation>();
  const { selectProfile } = useProfiles();
  const { saveStatus, saveProfile } = childForm;

  function continueWithChild(profileId: string): void {
    selectProfile(profileId);
    if (navigation.isFocused()) {
      navigation.navigate('PrivacyStep');
    }
  }

  return (
    <ScrollScreen
      gap={spacing.lg}
      header={<OnboardingHeader step="ChildStep" />}
      footer={
        <>
          {saveStatus === 'failed' && (
            <View style={styles.notice}>
              <SaveFailedNotice />
            </View>
          )}
          <Button
            label={t('onboarding.child.next')}
            isBusy={saveStatus === 'saving'}
            onPress={() => void saveProfile(continueWithChild)}
          />
          <SkipChildButton onSkip={() => navigation.navigate('PrivacyStep')} />
        </>
      }
    >
      <StepTitle title={t('onboarding.child.title')} message={t('onboarding.child.message')} />
      <NameAndWeightFields />
      <Section title={t('profiles.allergens.title')} caption={t('onboarding.child.changeLater')}>
        <AllergenPicker isCompact />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
