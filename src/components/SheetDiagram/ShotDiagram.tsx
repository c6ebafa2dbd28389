import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {SheetStone} from 'domain/types';
import {formatDiagramLabel} from 'formatters/stone';
import type {ShotPreview} from 'simulation';
import {useScreenLayout} from 'theme';
import {SheetDiagram} from './index';
import {getAspectRatio, getDiagramRegion, type Region} from './regions';
import {SheetFrame} from './SheetFrame';
import {ShotPath} from './ShotPath';

interface Props {
  stones: readonly SheetStone[];
  shot?: ShotPreview;
  region?: Region;
  highlightedStoneIds?: string[];
  /** Fills the width at a fixed height. Otherwise the height follows the width. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A framed position with the path of one shot. */
export function ShotDiagram({
  stones,
  shot,
  region = getDiagramRegion(stones, [shot]),
  highlightedStoneIds,
  isFullWidth,
  style,
}: Props): ReactElement {
  const {isShort} = useScreenLayout();
  const sizeStyle = isFullWidth
    ? {height: isShort ? 260 : 350}
    : {aspectRatio: getAspectRatio(region)};
  return (
    <SheetFrame
      accessible
      role="img"
      aria-label={formatDiagramLabel(stones)}
      region={region}
      style={[sizeStyle, style]}>
      {viewport => (
        <SheetDiagram
          viewport={viewport}
          stones={stones}
          highlightedStoneIds={highlightedStoneIds}>
          {shot && <ShotPath viewport={viewport} shot={shot} />}
        </SheetDiagram>
      )}
    </SheetFrame>
  );
}
