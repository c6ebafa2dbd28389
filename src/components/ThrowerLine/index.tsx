import type {ReactElement} from 'react';
import {getScheduledStone} from 'domain/game';
import type {Situation} from 'domain/types';
import {formatScheduledStone} from 'formatters/game';
import {Text} from '../Text';

interface Props {
  situation: Situation;
  callIndex: number;
}

/** Says whose rock a call is. Renders nothing without a stone number. */
export function ThrowerLine({
  situation,
  callIndex,
}: Props): ReactElement | null {
  const scheduledStone = getScheduledStone(situation, callIndex);
  return (
    scheduledStone && (
      <Text variant="label" color="muted">
        {formatScheduledStone(scheduledStone)}
      </Text>
    )
  );
}
