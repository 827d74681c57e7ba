import type { CompositeNavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootNavigation } from '@/navigation/routes';

export const ONBOARDING_STEPS = ['WelcomeStep', 'ChildStep', 'PrivacyStep'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type OnboardingParamList = Record<OnboardingStep, undefined>;

export type OnboardingNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<OnboardingParamList>,
  RootNavigation
>;
