export interface ImageStore {
  /** Copies a temporary image into permanent storage, replacing any image named `fileName`. */
  saveImage: (temporaryUri: string, fileName: string) => Promise<void>;
  /** Does not check that the image exists. */
  getImageUri: (fileName: string) => string;
  /** Succeeds when the image is already absent. */
  deleteImage: (fileName: string) => Promise<void>;
  /** Never throws: `clearTemporaryImages` removes whatever remains at the next launch. */
  deleteTemporaryImage: (temporaryUri: string) => void;
  /** Deletes the captures and crops that an interrupted scan left behind. Never throws. */
  clearTemporaryImages: () => void;
}
