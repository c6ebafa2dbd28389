import type {SituationRecord} from 'domain/types';
import {generateBook} from './samples/generateBook';
import {createSampleBook} from './samples/sampleBook';
import type {BrowserFileSystem} from './stand-ins/fileSystem';

function getRevisionPath(
  {situation}: SituationRecord,
  revision: number,
): string {
  return `book/${situation.id}.${revision}.json`;
}

function createEntries(sampleName: string): [string, string][] {
  const records =
    Number(sampleName) > 0
      ? generateBook(Number(sampleName))
      : createSampleBook();
  const files = new Map(
    records.map(record => [getRevisionPath(record, 1), JSON.stringify(record)]),
  );
  if (sampleName === 'damaged') {
    files.set(getRevisionPath(records[2], 1), '{"situation":');
    files.set(getRevisionPath(records[3], 2), '');
  }
  return [...files];
}

/** `sampleName` is empty, "damaged", or a number of generated situations. */
export function writeSampleBook(
  fileSystem: BrowserFileSystem,
  sampleName: string,
): Promise<void> {
  return fileSystem.seedFiles(() => createEntries(sampleName));
}
