import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {getTarget} from 'domain/calls';
import {isInPlay, type Point} from 'domain/sheet';
import type {SituationRecord} from 'domain/types';
import {formatDiagramLabel} from 'formatters/stone';
import {SheetDiagram} from './index';
import {SheetFrame} from './SheetFrame';
import {TargetMarker} from './TargetMarker';
import {getAspectRatio, getEnclosingRegion, type Region} from './viewport';

interface Props {
  record: SituationRecord;
  region?: Region;
  highlightedStoneIds?: string[];
  style?: StyleProp<ViewStyle>;
}

/** The positions that a diagram of `record` must include. */
export function listDiagramPositions({
  stones,
  calls,
}: SituationRecord): Point[] {
  const target = calls.length > 0 ? getTarget(calls[0]) : null;
  return [...stones.filter(isInPlay), ...(target ? [target] : [])];
}

/** A situation's stones with its first call. */
export function SituationDiagram({
  record,
  region = getEnclosingRegion(listDiagramPositions(record)),
  highlightedStoneIds,
  style,
}: Props): ReactElement {
  const call = record.calls.at(0);
  const target = call && getTarget(call);
  return (
    <SheetFrame
      accessible
      role="img"
      aria-label={formatDiagramLabel(record.stones)}
      region={region}
      style={[{aspectRatio: getAspectRatio(region)}, style]}>
      {viewport => (
        <SheetDiagram
          viewport={viewport}
          stones={record.stones}
          highlightedStoneIds={highlightedStoneIds}>
          {target && (
            <TargetMarker
              viewport={viewport}
              target={target}
              color={call.thrower}
            />
          )}
        </SheetDiagram>
      )}
    </SheetFrame>
  );
}
