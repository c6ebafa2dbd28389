import type {PickedDocument, TextFile} from 'services/types';
import type {FakeFileSystem} from './fileSystem';

function createFakeBackButton() {
  let listeners: (() => void)[] = [];
  return {
    addListener(onPress: () => void) {
      listeners.push(onPress);
      return () => {
        listeners = listeners.filter(listener => listener !== onPress);
      };
    },
    emitPress: () => listeners.at(-1)?.(),
  };
}

export function createFakeDocument(text: string): PickedDocument {
  return {byteCount: text.length, readText: async () => text};
}

export function createFakeServices(
  fileSystem: FakeFileSystem,
  languageCodes = ['en'],
) {
  return {
    fileSystem,
    backButton: createFakeBackButton(),
    haptics: {playImpact: jest.fn()},
    imageCapture: {captureView: jest.fn(async () => 'cG5n')},
    locale: {listLanguageCodes: () => languageCodes},
    documents: {
      pickDocument: jest.fn(async (): Promise<PickedDocument | null> => null),
      saveJsonFile: jest.fn(async (_file: TextFile) => true),
    },
    sharing: {
      shareJsonFile: jest.fn(async (_file: TextFile) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      writeImage: jest.fn(async (_base64Png: string) => 'file:///brief.png'),
      shareTextWithImage: jest.fn(
        async (_text: string, _imageUri: string) => {},
      ),
    },
  };
}
