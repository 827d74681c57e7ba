import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useProfileForm } from '@/features/profiles';
import { useProfiles } from '@/hooks/useProfiles';
import { useStackScreenOptions } from '@/hooks/useStackScreenOptions';

import { ChildStep } from './ChildStep';
import { PrivacyStep } from './PrivacyStep';
import { WelcomeStep } from './WelcomeStep';
import type { OnboardingParamList } from '../onboardingRoutes';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** The steps are a stack, so Android's back and iOS's swipe step back. The form outlives its step. */
export function OnboardingScreen(): ReactElement {
  const screenOptions = useStackScreenOptions();
  // A child already exists when the app was closed before the last step.
  const savedChild = useProfiles().profiles.find(({ isSelf }) => !isSelf);
  const childForm = useProfileForm(savedChild);

  return (
    <FormProvider {...childForm.form}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="WelcomeStep" component={WelcomeStep} />
        <Stack.Screen name="ChildStep">{() => <ChildStep childForm={childForm} />}</Stack.Screen>
        <Stack.Screen name="PrivacyStep" component={PrivacyStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
