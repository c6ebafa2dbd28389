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

export function createFakeServices(fileSystem: FakeFileSystem) {
  return {
    fileSystem,
    backButton: createFakeBackButton(),
    haptics: {playImpact: jest.fn()},
    imageCapture: {captureView: jest.fn(async () => 'cG5n')},
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      writeImage: jest.fn(async (_base64Png: string) => 'file:///brief.png'),
      shareTextWithImage: jest.fn(
        async (_text: string, _imageUri: string) => {},
      ),
    },
  };
}
