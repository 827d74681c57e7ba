import type { TrackingStatus } from '@/domain/settings/settings';

export interface TrackingPermission {
  getStatus: () => Promise<TrackingStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<TrackingStatus>;
}
