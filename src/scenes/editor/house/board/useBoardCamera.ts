import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import type {Size} from 'components/hooks/useMeasuredSize';
import {useStableCallback} from 'components/hooks/useStableCallback';
import {useViewport} from 'components/SheetDiagram/useViewport';
import {
  FULL_SHEET_REGION,
  HOUSE_REGION,
  type Region,
} from 'components/SheetDiagram/regions';
import type {Viewport} from 'components/SheetDiagram/viewport';
import type {Point} from 'domain/sheet';
import {MOTION_DURATION_MS} from 'theme';
import {clampViewport, revealPosition} from './camera';

const UNMEASURED_SIZE: Size = {width: 1, height: 1};

/** Leaves room for the broom, and behind the back line for the floating buttons. */
const ZOOMED_REGION: Region = {...HOUSE_REGION, halfWidth: 2.2, minY: -2.5};

/** On a resize, a named framing is refitted and a viewport keeps its scale and center. */
type Framing = 'fullSheet' | 'house' | Viewport;

export interface BoardCamera {
  /** Shows the full sheet, at the minimum scale. */
  fullViewport: Viewport;
  /** What the board draws sharply. It changes when a gesture ends. */
  viewport: Viewport;
  /** What is on screen in this frame. */
  liveViewport: SharedValue<Viewport>;
  isZoomed: boolean;
  commitViewport: (viewport: Viewport) => void;
  revealStone: (position: Point) => void;
  toggleZoom: () => void;
}

export function useBoardCamera(size: Size | null): BoardCamera {
  const fullViewport = useViewport(size ?? UNMEASURED_SIZE, FULL_SHEET_REGION);
  const houseViewport = useViewport(size ?? UNMEASURED_SIZE, ZOOMED_REGION);
  const [framing, setFraming] = useState<Framing>('fullSheet');

  const viewport = useMemo(() => {
    if (framing === 'house') {
      return houseViewport;
    }
    if (framing === 'fullSheet' || framing.scale <= fullViewport.scale) {
      return fullViewport;
    }
    const {scale, centerX, centerY} = framing;
    return clampViewport({...fullViewport, scale, centerX, centerY});
  }, [framing, fullViewport, houseViewport]);

  const liveViewport = useSharedValue(viewport);
  const previousFullViewport = useRef(fullViewport);
  useLayoutEffect(() => {
    const isResizedOrFlipped = previousFullViewport.current !== fullViewport;
    previousFullViewport.current = fullViewport;
    liveViewport.set(
      isResizedOrFlipped
        ? viewport
        : withTiming({...viewport}, {duration: MOTION_DURATION_MS}),
    );
  }, [fullViewport, liveViewport, viewport]);

  const revealStone = useStableCallback((position: Point) => {
    const revealingViewport = revealPosition(viewport, position);
    if (!shallowEqual(revealingViewport, viewport)) {
      setFraming(revealingViewport);
    }
  });

  return useMemo(() => {
    const isZoomed = viewport !== fullViewport;
    const toggleZoom = (): void => setFraming(isZoomed ? 'fullSheet' : 'house');
    return {
      fullViewport,
      viewport,
      liveViewport,
      isZoomed,
      commitViewport: setFraming,
      revealStone,
      toggleZoom,
    };
  }, [fullViewport, liveViewport, revealStone, viewport]);
}
