import {useState, type ReactElement} from 'react';
import {SheetDiagram} from 'components/SheetDiagram';
import {
  DiagramControls,
  ExpandButton,
} from 'components/SheetDiagram/DiagramControls';
import {
  getDiagramRegion,
  IN_PLAY_REGION,
} from 'components/SheetDiagram/regions';
import {SheetFrame} from 'components/SheetDiagram/SheetFrame';
import {ShotPath} from 'components/SheetDiagram/ShotPath';
import type {Point} from 'domain/sheet';
import {formatDiagramLabel} from 'formatters/stone';
import {ShooterScatter} from './ShooterScatter';
import {ShotAnimation} from './ShotAnimation';
import styles from './styles';
import type {Playback} from './usePlayback';

interface Props {
  playback: Playback;
  scatterPositions: Point[] | undefined;
}

export function PlaybackDiagram({
  playback,
  scatterPositions,
}: Props): ReactElement {
  const {sequence, stepIndex, variation, stones, shot, isMidShot} = playback;
  const [isExpanded, setIsExpanded] = useState(false);
  // One region for the whole sequence keeps the house still between steps.
  const region = isExpanded
    ? IN_PLAY_REGION
    : getDiagramRegion(
        [...sequence.positions, variation?.shot.outcome.stones ?? []].flat(),
        [...sequence.shots, variation?.shot],
      );
  const movingShot = isMidShot ? shot : undefined;
  const stationaryStones = movingShot
    ? stones.filter(
        stone => !movingShot.tracks.some(track => track.stoneId === stone.id),
      )
    : stones;

  return (
    <>
      <SheetFrame
        accessible
        role="img"
        aria-label={formatDiagramLabel(stones)}
        testID="playback"
        region={region}
        style={styles.diagram}>
        {viewport => (
          <>
            <SheetDiagram
              viewport={viewport}
              stones={stationaryStones}
              hidesBadges={isMidShot}>
              {scatterPositions && !isMidShot && (
                <ShooterScatter
                  viewport={viewport}
                  positions={scatterPositions}
                />
              )}
              {shot && (
                <ShotPath
                  viewport={viewport}
                  shot={shot}
                  showsRestPositions={!isMidShot}
                />
              )}
            </SheetDiagram>
            {movingShot && (
              <ShotAnimation
                key={`${stepIndex}:${variation?.label}`}
                viewport={viewport}
                shot={movingShot}
                isPlaying={playback.isPlaying}
                onFinish={playback.finishShot}
              />
            )}
          </>
        )}
      </SheetFrame>
      <DiagramControls>
        <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />
      </DiagramControls>
    </>
  );
}
