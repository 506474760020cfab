import type {FakeServices} from './createFakeServices';

/** After `fullDisk`, only deleting and renaming succeed. After `crash`, no write does. */
type WriteFault = 'fullDisk' | 'crash';

function getFirstHalf(base64: string): string {
  return base64.slice(0, Math.floor(base64.length / 8) * 4);
}

/**
 * Wraps the storage of `services` so that `fault` starts at write `faultIndex`.
 * A file write that is interrupted leaves half of its content.
 */
export function injectWriteFault(
  services: FakeServices,
  fault: WriteFault,
  faultIndex: number,
) {
  const {keyValueStore, fileSystem} = services;
  let writeCount = 0;

  function beginWrite({needsSpace}: {needsSpace: boolean}) {
    writeCount += 1;
    if (writeCount > faultIndex && (needsSpace || fault === 'crash')) {
      throw new Error(`Injected ${fault} at write ${faultIndex}`);
    }
  }

  async function writeContent(
    writeFile: typeof fileSystem.writeBase64,
    path: string,
    base64: string,
  ) {
    if (writeCount === faultIndex) {
      await writeFile(path, getFirstHalf(base64));
    }
    beginWrite({needsSpace: true});
    await writeFile(path, base64);
  }

  const faultyServices: FakeServices = {
    ...services,
    keyValueStore: {
      ...keyValueStore,
      setString(key, value) {
        beginWrite({needsSpace: true});
        keyValueStore.setString(key, value);
      },
      removeKey(key) {
        // MMKV appends a record for a removal too.
        beginWrite({needsSpace: true});
        keyValueStore.removeKey(key);
      },
    },
    fileSystem: {
      ...fileSystem,
      writeBase64: (path, base64) =>
        writeContent(fileSystem.writeBase64, path, base64),
      appendBase64: (path, base64) =>
        writeContent(fileSystem.appendBase64, path, base64),
      async copyFile(sourcePath, destinationPath) {
        const base64 = await fileSystem.readBase64(sourcePath);
        await writeContent(fileSystem.writeBase64, destinationPath, base64);
      },
      async moveFile(sourcePath, destinationPath) {
        beginWrite({needsSpace: false});
        await fileSystem.moveFile(sourcePath, destinationPath);
      },
      async deletePath(path) {
        beginWrite({needsSpace: false});
        await fileSystem.deletePath(path);
      },
    },
  };
  return {faultyServices, getWriteCount: () => writeCount};
}
