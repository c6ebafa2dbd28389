import type {FileSystem} from 'services/types';

const DIRECTORY_PATH = 'book';
const REVISION_FILENAME_PATTERN = /^[^.]+\.([1-9]\d*)\.json$/;

/** JSON documents stored as `<id>.<revision>.json`; see docs/storage.md. */
export interface RevisionDirectory {
  listIds(): string[];
  /** Newest first. */
  listRevisions(id: string): number[];
  readRevision(id: string, revision: number): Promise<unknown>;
  /** Exempts `revision` from pruning. */
  pinRevision(id: string, revision: number): void;
  writeRevision(id: string, data: unknown): Promise<void>;
  deleteRevisions(id: string): Promise<void>;
}

interface DocumentFiles {
  filenames: Set<string>;
  pinnedRevision?: number;
  lastWrittenRevision?: number;
}

/** Returns 0 for a file that is not a revision, such as `<id>.tmp`. */
function parseRevision(filename: string): number {
  return Number(REVISION_FILENAME_PATTERN.exec(filename)?.[1] ?? 0);
}

function getPath(filename: string): string {
  return `${DIRECTORY_PATH}/${filename}`;
}

/** Lists the directory once, so that a write's cost is independent of its size. */
export async function openRevisionDirectory(
  fileSystem: FileSystem,
): Promise<RevisionDirectory> {
  const filesById = new Map<string, DocumentFiles>();

  function getFiles(id: string): DocumentFiles {
    const files = filesById.get(id) ?? {filenames: new Set<string>()};
    filesById.set(id, files);
    return files;
  }

  function listRevisions(id: string): number[] {
    return [...getFiles(id).filenames]
      .map(parseRevision)
      .filter(revision => revision > 0)
      .sort((first, second) => second - first);
  }

  // Oldest first: an interrupted deletion must not expose an earlier revision.
  async function deleteFilesExcept(
    id: string,
    retainedRevisions: number[],
  ): Promise<void> {
    const {filenames} = getFiles(id);
    const obsoleteFilenames = [...filenames]
      .filter(filename => !retainedRevisions.includes(parseRevision(filename)))
      .sort((first, second) => parseRevision(first) - parseRevision(second));
    for (const filename of obsoleteFilenames) {
      await fileSystem.deleteFile(getPath(filename));
      filenames.delete(filename);
    }
  }

  async function writeRevision(id: string, data: unknown): Promise<void> {
    const files = getFiles(id);
    const temporaryFilename = `${id}.tmp`;
    // iOS moveFile rejects an existing destination, so each revision has a new filename.
    const revision = (listRevisions(id)[0] ?? 0) + 1;
    const filename = `${id}.${revision}.json`;

    // Each name is recorded first, because a failed operation may still create its file.
    files.filenames.add(temporaryFilename);
    await fileSystem.writeFile(
      getPath(temporaryFilename),
      JSON.stringify(data),
    );
    files.filenames.add(filename);
    await fileSystem.moveFile(getPath(temporaryFilename), getPath(filename));
    files.filenames.delete(temporaryFilename);

    // Nothing calls fsync, so one earlier revision is retained against power loss.
    const fallbackRevision =
      files.pinnedRevision ?? files.lastWrittenRevision ?? revision;
    files.lastWrittenRevision = revision;
    try {
      await deleteFilesExcept(id, [revision, fallbackRevision]);
    } catch {
      // The move committed the revision; the next write prunes again.
    }
  }

  await fileSystem.createDirectory(DIRECTORY_PATH);
  for (const filename of await fileSystem.listFilenames(DIRECTORY_PATH)) {
    getFiles(filename.split('.')[0]).filenames.add(filename);
  }

  return {
    listIds: () =>
      [...filesById.keys()].filter(id => listRevisions(id).length > 0),
    listRevisions,
    readRevision: async (id, revision) =>
      JSON.parse(
        await fileSystem.readFile(getPath(`${id}.${revision}.json`)),
      ) as unknown,
    pinRevision: (id, revision) => {
      getFiles(id).pinnedRevision = revision;
    },
    writeRevision,
    deleteRevisions: id => deleteFilesExcept(id, []),
  };
}
