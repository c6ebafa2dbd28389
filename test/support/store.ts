import {createAppStore} from 'data/redux/store';
import {createFakeFileSystem, type FakeFileSystem} from '../fakes/fileSystem';

/** Requires fake timers. */
export async function loadStore(files: Record<string, string> = {}) {
  const fileSystem = createFakeFileSystem(files);
  const store = createAppStore(fileSystem);
  while (!store.getState()._persist.rehydrated) {
    await jest.advanceTimersByTimeAsync(1);
  }
  return {store, fileSystem};
}

/** The state that a relaunch would load from the files as they are now. */
export async function reloadState(fileSystem: FakeFileSystem) {
  const {store} = await loadStore(Object.fromEntries(fileSystem.files));
  return store.getState();
}
