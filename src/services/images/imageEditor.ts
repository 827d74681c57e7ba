import type { Rect } from '@/domain/image/geometry';
import type { ImageFile } from '@/domain/image/imageFile';

export const JPEG_QUALITY = 0.85;

/** At most 4 megapixels, which keeps a JPEG under the server's 5 MB limit. */
export const MAX_CROP_EDGE_LENGTH = 2000;

/** The steps apply in the order of the fields. */
export interface ImageTransform {
  /** In pixels of the upright source image. */
  crop?: Rect;
  /** Clockwise. */
  rotationDegrees?: 90 | 180 | 270;
  /** A larger image is scaled down until its longer edge has this many pixels. */
  maxEdgeLength?: number;
}

export interface ImageEditor {
  /**
   * Writes a new temporary JPEG that is upright and has no metadata.
   * Rejects when `uri` is missing or cannot be decoded.
   */
  transformImage: (uri: string, transform: ImageTransform) => Promise<ImageFile>;
}
