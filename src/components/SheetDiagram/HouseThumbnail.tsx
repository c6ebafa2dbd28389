import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {SheetStone} from 'domain/types';
import {SheetDiagram} from './index';
import styles from './styles';
import {useViewport} from './useViewport';
import type {Region} from './regions';

const SIZE = {width: 72, height: 92};
const REGION: Region = {halfWidth: 2.25, minY: -2.05, maxY: 2.05};

export const HouseThumbnail = memo(function HouseThumbnail({
  stones,
}: {
  stones: readonly SheetStone[];
}): ReactElement {
  return (
    <View style={styles.thumbnail}>
      <SheetDiagram viewport={useViewport(SIZE, REGION)} stones={stones} />
    </View>
  );
});
