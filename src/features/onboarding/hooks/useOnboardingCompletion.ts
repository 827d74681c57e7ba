import { useState } from 'react';

import type { TrackingStatus } from '@/domain/settings/settings';
import { useRunExclusively } from '@/hooks/useRunExclusively';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useServices } from '@/services/servicesContext';
import type { TrackingPermission } from '@/services/tracking/trackingPermission';
import { useStores } from '@/stores/storesContext';

interface OnboardingCompletion {
  hasTrackingPrompt: boolean;
  isCompleting: boolean;
  completeOnboarding: () => Promise<void>;
}

/** A prompt that fails counts as not asked, and Settings offers it again. */
async function requestTrackingStatus(
  permission: TrackingPermission | null,
): Promise<TrackingStatus> {
  try {
    return (await permission?.requestPermission()) ?? 'notAsked';
  } catch {
    return 'notAsked';
  }
}

export function useOnboardingCompletion(): OnboardingCompletion {
  const { trackingPermission } = useServices();
  const { trackEvent } = useStores();
  const updateSettings = useUpdateSettings();
  const [isCompleting, setIsCompleting] = useState(false);
  const runExclusively = useRunExclusively();

  async function completeOnboarding(): Promise<void> {
    setIsCompleting(true);
    // Awaited before Scan opens, because iOS drops this prompt while the camera's prompt is showing.
    const trackingStatus = await requestTrackingStatus(trackingPermission);
    updateSettings({ trackingStatus, hasCompletedOnboarding: true });
    trackEvent({ name: 'onboardingCompleted' });
  }

  return {
    hasTrackingPrompt: trackingPermission !== null,
    isCompleting,
    completeOnboarding: () => runExclusively(completeOnboarding),
  };
}
