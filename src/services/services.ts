import type { LabelApi } from '@/api/labelApi';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { AnalyticsSink } from './analytics/analyticsSink';
import type { Billing } from './billing/billing';
import type { ImageEditor } from './images/imageEditor';
import type { ImageStore } from './images/imageStore';
import type { KeyboardVisibility } from './keyboard/keyboardVisibility';
import type { TextRecognizer } from './textRecognition/textRecognizer';
import type { TrackingPermission } from './tracking/trackingPermission';

/** The phone's own capabilities. */
export interface DeviceServices {
  keyValueStorage: KeyValueStorage;
  generateId: () => string;
  textRecognizer: TextRecognizer;
  imageEditor: ImageEditor;
  imageStore: ImageStore;
  /** Resolves to the URI of a temporary copy of the photo, or to null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  keyboardVisibility: KeyboardVisibility;
  openSystemSettings: () => Promise<void>;
  /** Null where there is no tracking prompt: on Android, and in builds that leave it out. */
  trackingPermission: TrackingPermission | null;
}

/** Everything that differs between a release, the dev entry and a test. */
export interface Services extends DeviceServices {
  labelApi: LabelApi;
  /** The company behind AI read, which the app names before it sends an image. */
  aiProviderName: string;
  billing: Billing;
  analyticsSink: AnalyticsSink;
}
