import type { Size } from './geometry';

/** An image and its size in pixels. */
export interface ImageFile extends Size {
  uri: string;
}
