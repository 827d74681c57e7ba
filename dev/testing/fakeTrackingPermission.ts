import type { TrackingStatus } from '@/domain/settings/settings';
import type { TrackingPermission } from '@/services/tracking/trackingPermission';

export function createFakeTrackingPermission(answer: TrackingStatus): TrackingPermission {
  let status: TrackingStatus = 'notAsked';
  return {
    getStatus: async () => status,
    async requestPermission() {
      status = answer;
      return status;
    },
  };
}
