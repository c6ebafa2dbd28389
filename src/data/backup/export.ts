import dayjs from 'dayjs';
import {normalizeText} from 'domain/search';
import {compareByCreationTime} from 'domain/situation';
import type {SituationRecord} from 'domain/types';
import type {TextFile} from 'services/types';
import {processInBatches} from '../processInBatches';
import {BACKUP_FORMAT, BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES} from './format';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

const HEADER = `{"format":"${BACKUP_FORMAT}","formatVersion":${BACKUP_FORMAT_VERSION},"records":[\n`;
const SEPARATOR = ',\n';
const FOOTER = '\n]}\n';

function createFile(name: string, recordTexts: string[]): TextFile {
  // An ASCII filename needs no escaping in a file URI or a mail attachment.
  const nameParts = normalizeText(name).match(/[a-z0-9]+/g) ?? ['situation'];
  return {
    filename: `skipbook-${nameParts.join('-')}.json`,
    text: HEADER + recordTexts.join(SEPARATOR) + FOOTER,
  };
}

export function exportSituation(record: SituationRecord): TextFile {
  return createFile(record.situation.title, [JSON.stringify(record)]);
}

/** Splits a book that import would refuse into parts, with each source before its duplicates. */
export async function exportBook(
  records: SituationRecord[],
  onProgress: (fraction: number) => void,
): Promise<TextFile[]> {
  const encoder = new TextEncoder();
  const parts: string[][] = [];
  let remainingByteCount = 0;

  function appendRecord(record: SituationRecord): void {
    const text = JSON.stringify(record);
    const byteCount = encoder.encode(text).length + SEPARATOR.length;
    if (byteCount > remainingByteCount) {
      parts.push([]);
      remainingByteCount = MAX_BACKUP_BYTES - HEADER.length - FOOTER.length;
    }
    parts[parts.length - 1].push(text);
    remainingByteCount -= byteCount;
  }
  await processInBatches(
    [...records].sort(compareByCreationTime),
    appendRecord,
    onProgress,
  );

  const date = dayjs().format('YYYY-MM-DD');
  return parts.map((texts, index) =>
    createFile(parts.length > 1 ? `${date} part ${index + 1}` : date, texts),
  );
}
