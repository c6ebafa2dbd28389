import {useSafeAreaFrame} from 'react-native-safe-area-context';

const REGULAR_MIN_WIDTH = 360;
const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 960;
const TALL_MIN_HEIGHT = 700;

interface ScreenLayout {
  isNarrow: boolean;
  /** True on small phones, and on phones in landscape. */
  isShort: boolean;
  /** True when two panels fit side by side. */
  isSplit: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const {width, height} = useSafeAreaFrame();
  const isLandscape = width > height;
  return {
    isNarrow: width < REGULAR_MIN_WIDTH,
    isShort: height < TALL_MIN_HEIGHT,
    isSplit: width >= (isLandscape ? MEDIUM_MIN_WIDTH : EXPANDED_MIN_WIDTH),
  };
}
