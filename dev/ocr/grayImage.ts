import type { Size } from '@/domain/image/geometry';

export interface GrayImage extends Size {
  /** One byte a pixel, row by row. */
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

export interface RenderedImage extends GrayImage {
  /** Maps a point of this image to the source bitmap. */
  inverseTransform: DOMMatrix;
}

export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

/** Draws `bitmap` scaled and turned clockwise, on an image that is large enough to hold it. */
export function renderGrayImage(bitmap: ImageBitmap, scale: number, degrees = 0): RenderedImage {
  const transform = new DOMMatrix().rotate(degrees).scale(scale);
  const { a, b, c, d } = transform;
  const width = Math.ceil(Math.abs(a) * bitmap.width + Math.abs(c) * bitmap.height);
  const height = Math.ceil(Math.abs(b) * bitmap.width + Math.abs(d) * bitmap.height);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`no canvas context for width=${width}, height=${height}`);
  }
  context.fillStyle = 'gray';
  context.fillRect(0, 0, width, height);
  context.setTransform(a, b, c, d, width / 2, height / 2);
  context.translate(-bitmap.width / 2, -bitmap.height / 2);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0);

  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    // The green channel is close to luminance and keeps red print dark.
    pixels[index] = data[index * 4 + 1] ?? 0;
  }
  return { width, height, pixels, inverseTransform: context.getTransform().inverse() };
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => 255 - value) };
}

/** PGM is a header and the raw pixels, so it needs no encoder. */
export function toPgmBlob({ width, height, pixels }: GrayImage): Blob {
  return new Blob([`P5\n${width} ${height}\n255\n`, pixels]);
}
