/** Invented labels in dev/public/samples. */
export const SAMPLE_FILE_NAMES = [
  'strawberry-biscuit.jpg',
  'vegetable-cracker.jpg',
  'grape-jelly.jpg',
  'mini-sausage.jpg',
  'bottle-first-half.jpg',
  'bottle-second-half.jpg',
  'blurred.jpg',
];

export function getSampleUrl(fileName: string): string {
  return `${location.origin}/samples/${fileName}`;
}
