import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFilePicker } from '@/services/native/nativeFilePicker';
import { nativeFileSharer } from '@/services/native/nativeFileSharer';
import { fakeDisk, resetFakeDisk } from '../../support/fakeFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('../../support/fakeFileSystem'),
  Paths: { cache: 'file:///cache' },
}));

test('the sharer shares a copy of the bytes in the cache directory', async () => {
  resetFakeDisk('ios');
  fakeDisk.directories.add('file:///cache');

  await nativeFileSharer.shareFile({ name: 'card.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 255) });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.pdf', { mimeType: 'application/pdf' });
  expect([...fakeDisk.files.get('file:///cache/card.pdf')]).toEqual([1, 255]);
});

describe('the picker', () => {
  function stubPickedFile(file) {
    File.pickFileAsync = jest.fn(async () => ({ result: file, canceled: file === null }));
  }

  test('passes no MIME filter', async () => {
    stubPickedFile(null);

    await nativeFilePicker.pickFile();

    expect(File.pickFileAsync).toHaveBeenCalledWith();
  });

  test('resolves to null when the user cancels', async () => {
    stubPickedFile(null);

    await expect(nativeFilePicker.pickFile()).resolves.toBeNull();
  });

  test.each([
    [120, 120],
    [null, 0],
  ])('reports a size of %j as %i bytes', async (size, sizeBytes) => {
    stubPickedFile({ size });

    await expect(nativeFilePicker.pickFile()).resolves.toMatchObject({ sizeBytes });
  });

  test('reads the text of the file', async () => {
    stubPickedFile({ size: 2, text: async () => '{}' });

    await expect((await nativeFilePicker.pickFile()).readText()).resolves.toBe('{}');
  });
});
