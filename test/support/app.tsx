import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import type {SituationRecord} from 'domain/types';
import {App} from '../../App';
import {createFakeFileSystem, type FakeFileSystem} from '../fakes/fileSystem';
import {createFakeServices} from '../fakes/services';
import {buildRecord, createBookFiles, type RecordOptions} from './records';
import {reloadState} from './store';

/** At this size the full sheet is drawn at 100 points per meter. */
const DIAGRAM_SIZE = {width: 475, height: 1015.9};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest has no layout engine, so the interactive diagrams are given a size. */
async function settleScreen() {
  await advanceTime(20);
  for (const diagram of screen.queryAllByTestId(
    /^(board|target-picker|playback)$/,
  )) {
    fireEvent(diagram, 'layout', {nativeEvent: {layout: DIAGRAM_SIZE}});
  }
  await advanceTime(20);
}

export async function launchApp(
  fileSystem: FakeFileSystem,
  languageCodes?: string[],
) {
  const services = createFakeServices(fileSystem, languageCodes);
  render(<App services={services} />);
  await settleScreen();
  return services;
}

export function renderApp(records: SituationRecord[] = []) {
  return launchApp(createFakeFileSystem(createBookFiles(records)));
}

/** Simulates a force-quit: pending writes never reach the new file system. */
export function relaunchApp(fileSystem: FakeFileSystem) {
  screen.unmount();
  return launchApp(createFakeFileSystem(Object.fromEntries(fileSystem.files)));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, {name}));
  await settleScreen();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function selectMenuItem(name: string) {
  await pressButton('Menu');
  await pressButton(name);
}

export async function renderEditor(
  options: RecordOptions = {},
  tabName = 'House',
) {
  const record = buildRecord(options);
  const services = await renderApp([record]);
  await pressButton(record.situation.title);
  await pressControl('tab', tabName);
  return services;
}

export async function renderAnalysis(options: RecordOptions) {
  const services = await renderEditor(options);
  await selectMenuItem('Analyze');
  return services;
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function submitText(label: string, text: string) {
  enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

/** Acts on the last element that matches `label`. */
export async function performAccessibilityAction(
  label: RegExp,
  actionName: string,
) {
  fireEvent(screen.getAllByLabelText(label).at(-1)!, 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await settleScreen();
}

export function emitAppState(status: AppStateStatus) {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener(status);
    }
  });
}

/** Waits for the autosave, then returns the records on disk. */
export async function readSavedRecords(fileSystem: FakeFileSystem) {
  await advanceTime(600);
  const state = await act(() => reloadState(fileSystem));
  return Object.values(state.situations);
}
