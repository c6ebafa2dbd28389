import {screen} from '@testing-library/react-native';
import {
  performAccessibilityAction,
  readSavedRecords,
  renderEditor,
  selectMenuItem,
} from '../../support/app';

test('shows the empty state without calls', async () => {
  await renderEditor({}, 'Calls');

  expect(screen.getByText('No calls planned')).toBeOnTheScreen();
});

test('disables "Add call" at 16 calls', async () => {
  await renderEditor({calls: Array(16).fill({})}, 'Calls');

  expect(screen.getByRole('button', {name: 'Add call'})).toBeDisabled();
});

test('a screen reader action reorders a call', async () => {
  const {fileSystem} = await renderEditor({calls: [{}, {}]}, 'Calls');

  await performAccessibilityAction(/^Call 2/, 'Move earlier');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls.map(call => call.purpose)).toEqual(['Purpose 2', 'Purpose 1']);
});

test('a duplicate made from the Calls tab opens on that tab', async () => {
  await renderEditor({}, 'Calls');

  await selectMenuItem('Duplicate');

  expect(screen.getByRole('tab', {name: 'Calls'})).toBeSelected();
});
