import type { Scan } from './scan';
import { getScanAnalysis, summarizeScan } from './scanAnalysis';

export type ScanEdit = Partial<
  Pick<Scan, 'rawText' | 'editedText' | 'productName' | 'imageFileNames' | 'imageCrops' | 'usedAi'>
>;

/** A name taken from the label follows the label's text. A blank name returns to the label's. */
export function editScan(scan: Scan, edit: ScanEdit): Scan {
  const {
    rawText = scan.rawText,
    editedText = scan.editedText,
    productName = scan.productName,
    imageFileNames = scan.imageFileNames,
    imageCrops = scan.imageCrops,
    usedAi = scan.usedAi,
  } = edit;
  const isNamedByLabel = productName === getScanAnalysis(scan).productName;

  return summarizeScan({
    ...scan,
    rawText,
    editedText,
    productName: isNamedByLabel ? null : productName,
    imageFileNames,
    imageCrops,
    usedAi,
  });
}
