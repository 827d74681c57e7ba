import { getFullCrop } from '@/domain/image/crop';
import { getScanText, type Scan } from '@/domain/scan/scan';
import { splitPartTexts } from '@/domain/scanDraft/partTexts';
import { createDraftPart, type DraftPart, type ScanDraft } from '@/domain/scanDraft/scanDraft';
import type { Services } from '@/services/services';

/** Builds a draft on temporary copies of a saved scan's images. An image that cannot be opened keeps its text. */
export async function loadDraft(
  { imageEditor, generateId }: Pick<Services, 'imageEditor' | 'generateId'>,
  scan: Scan,
  getImageUri: (fileName: string) => string,
): Promise<ScanDraft> {
  async function loadPhotoPart(storedFileName: string, index: number): Promise<DraftPart> {
    const image = await imageEditor
      .transformImage(getImageUri(storedFileName), {})
      .catch(() => null);
    const photo = image && { image, crop: scan.imageCrops[index] ?? getFullCrop(image) };
    return { ...createDraftPart(generateId(), photo), storedFileName };
  }

  const photoParts = await Promise.all(scan.imageFileNames.map(loadPhotoPart));
  const typedPart = createDraftPart(generateId(), null);
  const startsWithTypedText = scan.source === 'manual' || photoParts.length === 0;
  const parts = startsWithTypedText ? [typedPart, ...photoParts] : photoParts;
  const rawTexts = splitPartTexts(scan.rawText, parts.length);
  const texts = splitPartTexts(getScanText(scan), parts.length);

  return {
    scanId: scan.id,
    savedScan: scan,
    source: scan.source,
    productName: scan.productName ?? '',
    usedAi: scan.usedAi,
    parts: parts.map((part, index) => ({
      ...part,
      rawText: rawTexts[index] ?? '',
      text: texts[index] ?? '',
    })),
    selectedPartId: (photoParts[0] ?? typedPart).id,
    committedText: getScanText(scan),
    isSubmitted: false,
  };
}
