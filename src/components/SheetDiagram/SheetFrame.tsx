import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {useMeasuredSize, type Size} from '../hooks/useMeasuredSize';
import styles from './styles';
import {useViewport} from './useViewport';
import type {Region} from './regions';
import type {Viewport} from './viewport';

interface ContentProps {
  region: Region;
  children: (viewport: Viewport) => ReactNode;
}

function FrameContent({
  size,
  region,
  children,
}: ContentProps & {size: Size}): ReactElement {
  return (
    <View style={styles.content}>{children(useViewport(size, region))}</View>
  );
}

/** A rounded frame, sized by its style, that fits `region` into itself. */
export function SheetFrame({
  region,
  children,
  style,
  ...viewProps
}: ContentProps & Omit<ViewProps, 'children'>): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={[styles.frame, style]} onLayout={handleLayout} {...viewProps}>
      {size && (
        <FrameContent size={size} region={region}>
          {children}
        </FrameContent>
      )}
    </View>
  );
}
