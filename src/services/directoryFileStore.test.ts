import { createTestDevice } from '../../test/testDevice';
import { createDirectoryFileStore } from './directoryFileStore';

const BYTES = Uint8Array.of(1, 2, 3);

describe('removeUnreserved', () => {
  it('skips a file that the store has written', async () => {
    const { fileSystem } = createTestDevice().platform;
    const store = createDirectoryFileStore(
      fileSystem,
      fileSystem.dataDirectory,
    );
    await store.put('file', BYTES);

    await store.removeUnreserved('file');

    expect(await store.get('file')).toEqual(BYTES);
  });

  it('skips the partial file of a write in progress', async () => {
    const { fileSystem } = createTestDevice().platform;
    const store = createDirectoryFileStore(
      {
        ...fileSystem,
        async movePath(sourcePath, destinationPath) {
          await store.removeUnreserved('file.partial');
          await fileSystem.movePath(sourcePath, destinationPath);
        },
      },
      fileSystem.dataDirectory,
    );

    await store.put('file', BYTES);

    expect(await store.get('file')).toEqual(BYTES);
  });

  it('blocks a write to the same name until the removal settles', async () => {
    const { fileSystem } = createTestDevice().platform;
    const store = createDirectoryFileStore(
      fileSystem,
      fileSystem.dataDirectory,
    );
    jest
      .spyOn(fileSystem, 'removePath')
      .mockReturnValueOnce(new Promise(() => undefined));

    void store.removeUnreserved('blocked');
    void store.put('blocked', BYTES);
    await store.put('other', BYTES);

    expect(await store.listNames()).toEqual(['other']);
  });
});
