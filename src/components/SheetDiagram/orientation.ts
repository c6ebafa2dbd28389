import {createContext, useContext, type Context} from 'react';
import type {BoardOrientation} from 'domain/types';

export const BoardOrientationContext: Context<BoardOrientation> =
  createContext<BoardOrientation>('skipView');

/** Multiplies both axes: the thrower's view is rotated by 180°, never mirrored. */
export type AxisSign = 1 | -1;

export function useAxisSign(): AxisSign {
  return useContext(BoardOrientationContext) === 'skipView' ? 1 : -1;
}
