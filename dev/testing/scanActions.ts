import type { TestServices } from './createTestServices';
import { pressButton } from './userActions';

/** From a camera screen to Review, with a photo that reads as `text`. */
export async function photographLabel(services: TestServices, text: string): Promise<void> {
  services.textRecognizer.text = text;
  await pressButton('ラベルを撮影');
}

/** From Scan to Result, with a photo that reads as `text`. */
export async function scanLabel(services: TestServices, text: string): Promise<void> {
  await photographLabel(services, text);
  await pressButton('この内容で調べる');
}
