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
import {formatDiagramLabel} from 'formatters/stone';
import {ShotAnimation} from './ShotAnimation';
import styles from './styles';
import type {Playback} from './usePlayback';

export function PlaybackDiagram({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const {sequence, stones, shot, isMidShot} = playback;
  const [isExpanded, setIsExpanded] = useState(false);
  // One region for the whole sequence keeps the house still between steps.
  const region = isExpanded
    ? IN_PLAY_REGION
    : getDiagramRegion(sequence.positions.flat(), sequence.shots);
  const movingShot = isMidShot ? shot : undefined;
  const stationaryStones = stones.filter(
    stone => !movingShot?.tracks.some(track => track.stoneId === stone.id),
  );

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
              hidesMarks={isMidShot}>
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
                key={playback.animationKey}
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
