import type { Size } from '@/domain/image/geometry';

/** An image and its size in pixels. */
export interface ImageFile extends Size {
  uri: string;
}
