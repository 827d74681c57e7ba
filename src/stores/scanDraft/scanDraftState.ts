import type { Rect } from '@/domain/image/geometry';
import type { ImageFile } from '@/domain/image/imageFile';
import type { Scan, ScanSource } from '@/domain/scan/scan';
import type { DraftPhoto, ScanDraft } from '@/domain/scanDraft/scanDraft';

/** An action on a draft or a part that no longer exists does nothing. */
export interface ScanDraftState {
  draft: ScanDraft | null;

  /** Starts reading `photo`, which is null for typed text. */
  startDraft: (source: ScanSource, photo: DraftPhoto | null) => void;
  startDraftFromScan: (scan: Scan, getImageUri: (fileName: string) => string) => Promise<void>;
  /** Deletes the temporary images that the draft still owns. */
  discardDraft: () => void;
  /** Ends the draft's edits and passes its new photos' temporary files to the caller, who saves them. */
  submitDraft: () => void;

  addPhoto: (photo: DraftPhoto) => void;
  removePart: (partId: string) => void;
  /** Ignores typed text, because the photo's controls, deletion included, act on the selection. */
  selectPart: (partId: string) => void;
  setCrop: (partId: string, crop: Rect) => void;
  /** Turns the photo and its crop a quarter clockwise. Rejects when the image cannot be written. */
  rotatePhoto: (partId: string) => Promise<void>;
  /** Writes the crop to a temporary file, which the caller deletes. Rejects when it cannot. */
  exportCrop: (partId: string) => Promise<ImageFile>;

  /** Recognizes the crop on the device. A failed or empty read leaves the text as it is. */
  readPart: (partId: string) => Promise<void>;
  applyAiText: (partId: string, text: string) => void;
  restoreEarlierText: (partId: string) => void;
  /** Leaves `committedText` as it is until `commitText`. */
  editText: (partId: string, text: string) => void;
  commitText: () => void;
  setProductName: (productName: string) => void;
  setReportText: (partId: string, reportText: string | null) => void;
}
