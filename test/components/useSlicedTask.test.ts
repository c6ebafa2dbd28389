import {act, renderHook} from '@testing-library/react-native';
import {useSlicedTask} from 'components/hooks/useSlicedTask';

jest.useFakeTimers();

/** Each of the four steps exceeds a slice. */
function defineTask(result: string, onStep = () => {}) {
  return function* () {
    for (let step = 1; step <= 4; step += 1) {
      jest.setSystemTime(Date.now() + 10);
      onStep();
      yield step / 5;
    }
    return result;
  };
}

function renderTask(initialTask: ReturnType<typeof defineTask>) {
  return renderHook(({createTask}) => useSlicedTask(createTask), {
    initialProps: {createTask: initialTask},
  });
}

test('reports progress between slices', () => {
  const {result} = renderTask(defineTask('first'));

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toEqual({progress: 0.2});
});

test('discards a result in the render in which the task changes', () => {
  const {result, rerender} = renderTask(defineTask('first'));
  act(() => jest.runAllTimers());
  const firstResult = result.current.result;

  rerender({createTask: defineTask('second')});

  expect([firstResult, result.current.result]).toEqual(['first', undefined]);
});

test('stops a running task on unmount', () => {
  const onStep = jest.fn();
  const {unmount} = renderTask(defineTask('first', onStep));
  act(() => jest.runOnlyPendingTimers());

  unmount();
  jest.runAllTimers();

  expect(onStep).toHaveBeenCalledTimes(1);
});
