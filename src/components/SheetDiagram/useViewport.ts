import {useMemo} from 'react';
import type {Size} from '../hooks/useMeasuredSize';
import {useAxisSign} from './orientation';
import type {Region} from './regions';
import {fitViewport, type Viewport} from './viewport';

/** Memoized by value, so that an equal `region` does not redraw the sheet. */
export function useViewport(
  {width, height}: Size,
  {halfWidth, minY, maxY}: Region,
): Viewport {
  const axisSign = useAxisSign();
  return useMemo(
    () => fitViewport({width, height}, {halfWidth, minY, maxY}, axisSign),
    [width, height, halfWidth, minY, maxY, axisSign],
  );
}
