import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {DiagramControls} from 'components/SheetDiagram/DiagramControls';
import {SHEET_HALF_WIDTH} from 'domain/sheet';
import {getText} from 'i18n';
import styles from './styles';
import type {HouseViewModel} from './useHouseViewModel';

interface Props {
  hasStones: boolean;
  viewModel: HouseViewModel;
}

export function BoardControls({hasStones, viewModel}: Props): ReactElement {
  const {viewport, isZoomed, toggleZoom} = viewModel.camera;
  const hasSideMargins = 2 * SHEET_HALF_WIDTH * viewport.scale < viewport.width;
  return (
    <DiagramControls
      leading={
        <IconButton
          variant="filled"
          icon="delete-sweep-outline"
          label={getText('house.clear')}
          disabled={!hasStones}
          onPress={viewModel.requestClear}
        />
      }>
      <View style={hasSideMargins ? styles.controlColumn : styles.controlRow}>
        <IconButton
          variant="filled"
          icon="swap-vertical"
          label={getText(`house.flipTo.${viewModel.nextOrientation}`)}
          onPress={viewModel.flipBoard}
        />
        <IconButton
          variant="filled"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={getText(isZoomed ? 'house.zoomOut' : 'house.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </DiagramControls>
  );
}
