import type { Rect } from '@/domain/image/geometry';
import { getScanTexts, type ScanDraft } from '@/domain/scanDraft/scanDraft';

import type { ScanChanges, ScanPhoto } from '../scans/scansState';

/** The fields that the draft contributes to a new or an updated scan. */
export function getScanContent(draft: ScanDraft): Required<ScanChanges> {
  const { savedScan, productName, usedAi } = draft;
  const photos: ScanPhoto[] = [];
  const crops: (Rect | undefined)[] = [];

  for (const { photo, storedFileName } of draft.parts) {
    if (storedFileName !== null) {
      photos.push({ fileName: storedFileName });
      crops.push(
        photo?.crop ?? savedScan?.imageCrops[savedScan.imageFileNames.indexOf(storedFileName)],
      );
    } else if (photo !== null) {
      photos.push({ temporaryUri: photo.image.uri });
      crops.push(photo.crop);
    }
  }

  // Crops are matched to images by index, so a list with a gap cannot be stored.
  const imageCrops = crops.every((crop) => crop !== undefined) ? crops : [];
  return { ...getScanTexts(draft), productName, usedAi, photos, imageCrops };
}
