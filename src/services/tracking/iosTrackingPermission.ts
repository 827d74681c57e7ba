import type * as TrackingTransparency from 'expo-tracking-transparency';

import type { TrackingStatus } from '@/domain/settings/settings';

import type { TrackingPermission } from './trackingPermission';

function loadTrackingTransparency(): typeof TrackingTransparency {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A top-level import throws in a build with TRACKING_PROMPT=off, which omits the native module.
  return require('expo-tracking-transparency');
}

function toTrackingStatus({ status }: TrackingTransparency.PermissionResponse): TrackingStatus {
  return status === 'undetermined' ? 'notAsked' : status;
}

export const iosTrackingPermission: TrackingPermission = {
  getStatus: async () =>
    toTrackingStatus(await loadTrackingTransparency().getTrackingPermissionsAsync()),
  requestPermission: async () =>
    toTrackingStatus(await loadTrackingTransparency().requestTrackingPermissionsAsync()),
};
