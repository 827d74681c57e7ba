import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ComparisonScreen } from '@/features/comparison';
import { DictionaryScreen } from '@/features/dictionary';
import { PrivacyScreen, SourcesScreen, TermsScreen } from '@/features/legal';
import { OnboardingScreen } from '@/features/onboarding';
import { PremiumScreen } from '@/features/premium';
import { ProfileEditorScreen } from '@/features/profiles';
import { ResultScreen } from '@/features/result';
import { ReviewScreen } from '@/features/review';
import { AddPhotoScreen } from '@/features/scan';
import { SettingsScreen } from '@/features/settings';
import { useSetting } from '@/hooks/useSetting';
import { useStackScreenOptions } from '@/hooks/useStackScreenOptions';
import { useTheme } from '@/theme/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const screenOptions = useStackScreenOptions();
  const isMotionReduced = useReducedMotion();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Review"
              component={ReviewScreen}
              // From iOS 26 the back swipe starts anywhere, so it would compete with the crop gesture.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Comparison" component={ComparisonScreen} />
            <Stack.Screen name="Dictionary" component={DictionaryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            {/* Not `presentation: 'modal'`, which on iOS would cover the snackbar. */}
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="AddPhoto" component={AddPhotoScreen} />
              <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
              <Stack.Screen name="Premium" component={PremiumScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
