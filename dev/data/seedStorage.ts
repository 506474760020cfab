import type {Database} from '@/models/database';
import type {Services} from '@/services/Services';
import {commitTransaction} from '@/storage/commitTransaction';
import {resolveDocumentPath} from '@/storage/screenshotFiles';

import {buildSampleDatabase} from './buildSampleDatabase';
import {drawSampleScreenshot} from './drawSampleScreenshot';
import {EXTREME_WORLDS} from './extremeWorlds';
import {SAMPLE_WORLDS} from './sampleWorlds';
import {createSeededDatabase} from '../../bench/createSeededDatabase';

const DATASETS: Record<string, () => Database> = {
  sample: () => buildSampleDatabase(SAMPLE_WORLDS),
  extreme: () => buildSampleDatabase(EXTREME_WORLDS),
  large: () => createSeededDatabase(10_000),
};

/** Writes a dataset to empty storage. Any other name, such as `empty`, writes nothing. */
export async function seedStorage(
  {keyValueStore, fileSystem}: Pick<Services, 'keyValueStore' | 'fileSystem'>,
  datasetName: string,
): Promise<void> {
  const database = DATASETS[datasetName]?.();
  if (database === undefined) {
    return;
  }
  for (const [index, {filePath}] of database.screenshots.entries()) {
    await fileSystem.writeBase64(
      resolveDocumentPath(fileSystem, filePath),
      drawSampleScreenshot(index),
    );
  }
  commitTransaction(keyValueStore, database);
}
