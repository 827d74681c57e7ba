import { ImageManipulator } from 'expo-image-manipulator';

import { manipulatorImageEditor } from '../manipulatorImageEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockContext(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg', width, height })),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

function transformPhoto(transform) {
  return manipulatorImageEditor.transformImage('file:///photo.heic', transform);
}

it('encodes a new JPEG even when there is nothing to transform', async () => {
  const { image } = mockContext(400, 300);

  await transformPhoto({});

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it.each([
  [8064, 6048, { width: 2000 }],
  [6048, 8064, { height: 2000 }],
])('scales a %i×%i photo by its longer edge', async (width, height, expectedSize) => {
  const { context } = mockContext(width, height);

  await transformPhoto({ maxEdgeLength: 2000 });

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small crop', async () => {
  const { context } = mockContext(8064, 6048);

  await transformPhoto({ crop: { x: 0, y: 0, width: 900, height: 600 }, maxEdgeLength: 2000 });

  expect(context.resize).not.toHaveBeenCalled();
});

it('rounds the crop and keeps it inside the image', async () => {
  const { context } = mockContext(400, 300);

  await transformPhoto({ crop: { x: -3, y: 100.6, width: 500, height: 200 } });

  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 101, width: 400, height: 199 });
});

it('rotates by the requested angle', async () => {
  const { context } = mockContext(400, 300);

  await transformPhoto({ rotationDegrees: 90 });

  expect(context.rotate).toHaveBeenCalledWith(90);
});

it('releases the native context when the image cannot be decoded', async () => {
  const { context } = mockContext(400, 300);
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(transformPhoto({})).rejects.toThrow('Loading bitmap failed');
  expect(context.release).toHaveBeenCalledTimes(1);
});
