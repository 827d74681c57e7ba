import type { Rect } from '@/domain/image/geometry';
import type { ImageFile } from '@/domain/image/imageFile';
import { MAX_LABEL_TEXT_LENGTH } from '@/domain/label/labelTextLimit';
import { getScanText, type Scan, type ScanSource } from '@/domain/scan/scan';

import { joinPartTexts } from './partTexts';

export interface DraftPhoto {
  /** An upright, downsized temporary file that the draft owns. */
  image: ImageFile;
  crop: Rect;
}

export interface PartText {
  /** As last read, on the device or by AI. */
  rawText: string;
  /** With the user's corrections. */
  text: string;
}

/** One photo and its text. Each is read and corrected apart from the others. */
export interface DraftPart extends PartText {
  id: string;
  /** Null for typed text, and for a stored image that cannot be opened. */
  photo: DraftPhoto | null;
  /** The saved scan's image, until a rotation changes the photo. */
  storedFileName: string | null;
  readStatus: 'idle' | 'reading' | 'unreadable';
  /** Text that a read replaced, kept because it has an allergen that the new text lacks. */
  earlierText: PartText | null;
  /** The text of an unsent report, once the user has edited it. */
  reportText: string | null;
}

/** What Review edits. Nothing is stored or charged until it is analyzed. */
export interface ScanDraft {
  scanId: string;
  /** The scan as it was when the draft started; null for a new scan. */
  savedScan: Scan | null;
  source: ScanSource;
  productName: string;
  usedAi: boolean;
  parts: DraftPart[];
  selectedPartId: string;
  /** The whole text at the last read or end of editing. Notices use it, so typing does not change them. */
  committedText: string;
  isSubmitted: boolean;
}

export function createDraftPart(id: string, photo: DraftPhoto | null): DraftPart {
  return {
    id,
    photo,
    storedFileName: null,
    rawText: '',
    text: '',
    readStatus: 'idle',
    earlierText: null,
    reportText: null,
  };
}

export function createDraft(scanId: string, source: ScanSource, firstPart: DraftPart): ScanDraft {
  return {
    scanId,
    savedScan: null,
    source,
    productName: '',
    usedAi: false,
    parts: [firstPart],
    selectedPartId: firstPart.id,
    committedText: '',
    isSubmitted: false,
  };
}

export function getPart(draft: ScanDraft, partId: string): DraftPart {
  const part = draft.parts.find(({ id }) => id === partId);
  if (part === undefined) {
    throw new Error(`The draft has no part with partId=${partId}`);
  }
  return part;
}

export function getSelectedPart(draft: ScanDraft): DraftPart {
  return getPart(draft, draft.selectedPartId);
}

export function isTypedPart({ photo, storedFileName }: DraftPart): boolean {
  return photo === null && storedFileName === null;
}

export function getPhotoPartIds(draft: ScanDraft): string[] {
  return draft.parts.filter((part) => !isTypedPart(part)).map(({ id }) => id);
}

export function hasManualEdits({ rawText, text }: PartText): boolean {
  return text !== rawText && text.trim() !== '';
}

/** True when the read failed and there is no earlier text to fall back on. */
export function isBlankAfterRead({ readStatus, text }: DraftPart): boolean {
  return readStatus === 'unreadable' && text.trim() === '';
}

export function changePart(
  draft: ScanDraft,
  partId: string,
  changes: Partial<DraftPart>,
): ScanDraft {
  const parts = draft.parts.map((part) => (part.id === partId ? { ...part, ...changes } : part));
  return { ...draft, parts };
}

export function getDraftText(draft: ScanDraft): string {
  return joinPartTexts(draft.parts.map(({ text }) => text));
}

/** Text typed for a new scan is that scan's raw text, not a correction. */
export function getScanTexts(draft: ScanDraft): Pick<Scan, 'rawText' | 'editedText'> {
  const rawText = joinPartTexts(
    draft.parts.map((part) =>
      isTypedPart(part) && draft.savedScan === null ? part.text : part.rawText,
    ),
  );
  const text = getDraftText(draft);
  return { rawText, editedText: text === rawText ? null : text };
}

export function canAnalyzeDraft(draft: ScanDraft): boolean {
  const text = getDraftText(draft);
  const isReading = draft.parts.some(({ readStatus }) => readStatus === 'reading');
  return !isReading && text.trim() !== '' && text.length <= MAX_LABEL_TEXT_LENGTH;
}

export function hasUnsentReport({ parts }: ScanDraft): boolean {
  return parts.some(({ reportText }) => reportText !== null);
}

/** False for a single untouched capture, so that retaking a photo asks no question. */
export function hasUnsavedChanges(draft: ScanDraft): boolean {
  const { savedScan, parts } = draft;
  const hasTextChanges = savedScan
    ? getDraftText(draft) !== getScanText(savedScan)
    : parts.length > 1 || draft.usedAi || parts.some(hasManualEdits);
  return (
    hasTextChanges || draft.productName !== (savedScan?.productName ?? '') || hasUnsentReport(draft)
  );
}
