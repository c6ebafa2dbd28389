import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderEditor,
  selectMenuItem,
} from '../support/app';
import {createRequest} from '../support/shots';

async function renderBrief() {
  const services = await renderEditor();
  await pressButton('Brief');
  return services;
}

type FakeServices = Awaited<ReturnType<typeof renderBrief>>;

test('shows an unknown hammer as not set', async () => {
  await renderBrief();

  expect(screen.getByText('Hammer: not set')).toBeOnTheScreen();
});

test('shares the captured image with the text', async () => {
  const {sharing} = await renderBrief();

  await pressButton('Share');

  expect(sharing.writeImage).toHaveBeenCalledWith('cG5n');
  expect(sharing.shareTextWithImage).toHaveBeenCalledWith(
    expect.stringContaining('Untitled'),
    'file:///brief.png',
  );
});

test.each<[string, number, (services: FakeServices) => void]>([
  [
    'the capture fails',
    0,
    ({imageCapture}) =>
      imageCapture.captureView.mockRejectedValue(new Error('capture failed')),
  ],
  [
    'the capture never settles',
    8000,
    ({imageCapture}) =>
      imageCapture.captureView.mockReturnValue(new Promise(() => {})),
  ],
  [
    'the image write fails',
    0,
    ({sharing}) =>
      sharing.writeImage.mockRejectedValue(new Error('write failed')),
  ],
])(
  'falls back to text when %s',
  async (_description, elapsedMs, injectFault) => {
    const services = await renderBrief();
    injectFault(services);

    await pressButton('Share');
    await advanceTime(elapsedMs);

    expect(services.sharing.shareText).toHaveBeenCalledTimes(1);
    expect(
      screen.getByText('Image unavailable, text shared'),
    ).toBeOnTheScreen();
  },
);

test('"Share text only" captures no image', async () => {
  const {sharing, imageCapture} = await renderBrief();

  await selectMenuItem('Share text only');

  expect(sharing.shareText).toHaveBeenCalledTimes(1);
  expect(imageCapture.captureView).not.toHaveBeenCalled();
});

test('reports a share sheet that fails to open', async () => {
  const {sharing} = await renderBrief();
  sharing.shareTextWithImage.mockRejectedValue(new Error('share failed'));

  await pressButton('Share');

  expect(screen.getByText(/^Could not open the share sheet/)).toBeOnTheScreen();
});

test('the shared text gives the broom and the hog-to-hog time', async () => {
  const {sharing} = await renderEditor({
    calls: [createRequest('draw', 'in', 0, 0)],
  });
  await pressButton('Brief');

  await selectMenuItem('Share text only');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Broom at the edge of the eight-foot, right · about 14.0\u00a0s hog to hog',
    ),
  );
});
