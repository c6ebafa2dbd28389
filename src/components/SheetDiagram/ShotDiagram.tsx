import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {SheetStone} from 'domain/types';
import {formatDiagramLabel} from 'formatters/stone';
import type {ShotPreview} from 'simulation';
import {SheetDiagram} from './index';
import {getAspectRatio, getDiagramRegion, type Region} from './regions';
import {SheetFrame} from './SheetFrame';
import {ShotPath} from './ShotPath';

interface Props {
  stones: readonly SheetStone[];
  shot?: ShotPreview;
  region?: Region;
  highlightedStoneIds?: string[];
  style?: StyleProp<ViewStyle>;
}

/** A framed position with the path of one shot. Its height follows its width. */
export function ShotDiagram({
  stones,
  shot,
  region = getDiagramRegion(stones, [shot]),
  highlightedStoneIds,
  style,
}: Props): ReactElement {
  return (
    <SheetFrame
      accessible
      role="img"
      aria-label={formatDiagramLabel(stones)}
      region={region}
      style={[{aspectRatio: getAspectRatio(region)}, style]}>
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
