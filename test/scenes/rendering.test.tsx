import * as summaryModule from 'components/SituationSummary';
import {advanceTime, pressButton, renderApp} from '../support/app';
import {buildRecord} from '../support/records';

const rowRenderSpy = jest.spyOn(summaryModule, 'SituationSummary');

test.each([10, 1000])(
  'one edit in a book of %s renders one row',
  async bookSize => {
    await renderApp(
      Array.from({length: bookSize}, (_, index) =>
        buildRecord({title: `Plan ${index}`}),
      ),
    );
    await advanceTime(100);
    await pressButton('Plan 3');
    rowRenderSpy.mockClear();

    await pressButton('+ Red');
    await pressButton('Back');

    expect(
      rowRenderSpy.mock.calls.map(([props]) => props.record.situation.title),
    ).toEqual(['Plan 3']);
  },
);
