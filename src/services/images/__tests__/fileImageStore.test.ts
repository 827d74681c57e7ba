import { File, Paths } from 'expo-file-system';

import { excludeFromBackup } from '@modules/backup-exclusion';

import { createFileImageStore } from '../fileImageStore';

jest.mock('@modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

const imageStore = createFileImageStore();

function writeTemporaryImage(directoryName, content = 'jpeg') {
  const file = new File(Paths.cache, directoryName, 'image.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

async function saveImage(content = 'jpeg') {
  await imageStore.saveImage(writeTemporaryImage('ImageManipulator', content).uri, 'scan.jpg');
  return new File(imageStore.getImageUri('scan.jpg'));
}

it('keeps images in the documents directory', async () => {
  expect((await saveImage()).uri).toBe('file:///mock/document/scan-images/scan.jpg');
});

it('replaces the image of a save that is retried', async () => {
  await saveImage('partial');

  expect((await saveImage('complete')).textSync()).toBe('complete');
});

it('excludes the directory from backups', async () => {
  await saveImage();

  expect(excludeFromBackup).toHaveBeenCalledWith(expect.stringContaining('/document/scan-images'));
});

it('deletes a stored image', async () => {
  const file = await saveImage();

  await imageStore.deleteImage('scan.jpg');

  expect(file.exists).toBe(false);
});

it('accepts the deletion of an absent image', async () => {
  await expect(imageStore.deleteImage('absent.jpg')).resolves.toBeUndefined();
});

it('deletes a temporary image', () => {
  const file = writeTemporaryImage('Camera');

  imageStore.deleteTemporaryImage(file.uri);

  expect(file.exists).toBe(false);
});

it('never deletes a stored image as a temporary one', async () => {
  const file = await saveImage();

  imageStore.deleteTemporaryImage(file.uri);

  expect(file.exists).toBe(true);
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'clears the cache of %s',
  (directoryName) => {
    const file = writeTemporaryImage(directoryName);

    imageStore.clearTemporaryImages();

    expect(file.exists).toBe(false);
  },
);
