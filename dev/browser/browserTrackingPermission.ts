import { TRACKING_STATUSES, type TrackingStatus } from '@/domain/settings/settings';
import type { TrackingPermission } from '@/services/tracking/trackingPermission';

const STORAGE_KEY = 'dev:trackingStatus';

function readStatus(): TrackingStatus {
  const storedStatus = localStorage.getItem(STORAGE_KEY);
  return TRACKING_STATUSES.find((status) => status === storedStatus) ?? 'notAsked';
}

/** Like iOS, it asks once and remembers the answer. */
export const browserTrackingPermission: TrackingPermission = {
  getStatus: async () => readStatus(),

  async requestPermission() {
    if (readStatus() === 'notAsked') {
      const isGranted = window.confirm("Stand-in for iOS's prompt: allow tracking?");
      localStorage.setItem(STORAGE_KEY, isGranted ? 'granted' : 'denied');
    }
    return readStatus();
  },
};
