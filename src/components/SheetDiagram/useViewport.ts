import {useMemo} from 'react';
import type {Size} from '../hooks/useMeasuredSize';
import {fitViewport, type Region, type Viewport} from './viewport';

/** Memoized by value, so that an equal `region` does not redraw the sheet. */
export function useViewport(
  {width, height}: Size,
  {halfWidth, minY, maxY}: Region,
): Viewport {
  return useMemo(
    () => fitViewport({width, height}, {halfWidth, minY, maxY}),
    [width, height, halfWidth, minY, maxY],
  );
}
