import {
  getTrackingPermissionsAsync,
  type PermissionResponse,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import type { TrackingStatus } from '@/domain/settings/settings';

import type { TrackingPermission } from './trackingPermission';

function toTrackingStatus({ status }: PermissionResponse): TrackingStatus {
  return status === 'undetermined' ? 'notAsked' : status;
}

export const iosTrackingPermission: TrackingPermission = {
  getStatus: async () => toTrackingStatus(await getTrackingPermissionsAsync()),
  requestPermission: async () => toTrackingStatus(await requestTrackingPermissionsAsync()),
};
