import type { Rect } from '@/domain/image/geometry';

import type { ImageFile } from './imageFile';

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
