import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';

import { mlKitTextRecognizer } from '../mlKitTextRecognizer';

const SKEWED_CORNERS = [
  { x: 0, y: 2 },
  { x: 60, y: 0 },
  { x: 61, y: 30 },
  { x: 1, y: 32 },
];

const imageFile = new File(Paths.cache, 'label.jpg');
const recognize = jest.spyOn(TextRecognition, 'recognize');

function recognizeBlocks(...linesOfBlocks) {
  recognize.mockResolvedValue({ blocks: linesOfBlocks.map((lines) => ({ lines })) });
  return mlKitTextRecognizer.recognizeText(imageFile.uri);
}

beforeAll(() => imageFile.write('jpeg'));

it('uses the Japanese model', async () => {
  await recognizeBlocks();

  expect(recognize).toHaveBeenCalledWith('file:///mock/cache/label.jpg', 'Japanese');
});

it('returns the lines of every block, with or without a position', async () => {
  const lines = await recognizeBlocks(
    [{ text: '砂糖', cornerPoints: SKEWED_CORNERS }],
    [{ text: '卵' }],
  );

  expect(lines.map(({ text }) => text)).toEqual(['砂糖', '卵']);
});

it("keeps a line's corner points", async () => {
  const [line] = await recognizeBlocks([{ text: '砂糖', cornerPoints: SKEWED_CORNERS }]);

  expect(line.corners).toEqual(SKEWED_CORNERS);
});

it('uses the frame of a line that has no corner points', async () => {
  const [line] = await recognizeBlocks([
    { text: '砂糖', frame: { left: 1, top: 2, width: 60, height: 30 } },
  ]);

  expect(line.corners[2]).toEqual({ x: 61, y: 32 });
});

it('rejects a missing file before it reaches ML Kit', async () => {
  await expect(mlKitTextRecognizer.recognizeText('file:///mock/cache/missing.jpg')).rejects.toThrow(
    'does not exist',
  );
  expect(recognize).not.toHaveBeenCalled();
});
