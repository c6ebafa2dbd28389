import {screen} from '@testing-library/react-native';
import {pressButton, readSavedRecords, renderApp} from '../support/app';

async function renderRunbackEntry() {
  const services = await renderApp();
  await pressButton('Browse the playbook');
  await pressButton(/^The runback/);
  return services;
}

test('an entry plays without being saved', async () => {
  const {fileSystem} = await renderRunbackEntry();

  await pressButton('Play');

  expect(screen.getAllByTestId('moving-stone')).toHaveLength(3);
  expect(await readSavedRecords(fileSystem)).toEqual([]);
});

test('"Add to my book" makes an editable copy', async () => {
  const {fileSystem} = await renderRunbackEntry();

  await pressButton('Add to my book');
  await pressButton('Open my copy');
  await pressButton('+ Yellow');

  const [{stones}] = await readSavedRecords(fileSystem);
  expect(stones).toHaveLength(4);
});
