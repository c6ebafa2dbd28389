import {useMemo, useState} from 'react';
import {getDiagramRegion, type Region} from 'components/SheetDiagram/regions';
import {findDifferingStoneIds} from 'domain/comparison';
import {calculateScore, type Score} from 'domain/count';
import {isInPlay} from 'domain/sheet';
import type {SheetStone, SituationRecord} from 'domain/types';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {previewFirstCall, type ShotPreview} from 'simulation';

export const MOMENTS = ['now', 'afterNextRock'] as const;
type Moment = (typeof MOMENTS)[number];

export interface Side {
  record: SituationRecord;
  shot: ShotPreview | undefined;
  stones: SheetStone[];
  count: Score;
  differingStoneIds: string[];
}

interface SideBySideViewModel {
  sides: Side[];
  /** Shared by both diagrams, so that their houses line up. */
  region: Region;
  differenceText: string;
  moment: Moment;
  setMoment: (moment: Moment) => void;
}

export function useSideBySideViewModel(
  records: SituationRecord[],
): SideBySideViewModel {
  const [moment, setMoment] = useState<Moment>('now');
  const shots = useMemo(() => records.map(previewFirstCall), [records]);
  const currentStoneLists = records.map(record =>
    record.stones.filter(isInPlay),
  );
  const nextStoneLists = shots.map(
    (shot, index) => shot?.outcome.stones ?? currentStoneLists[index],
  );
  const stoneLists = moment === 'now' ? currentStoneLists : nextStoneLists;
  const sides = records.map((record, index) => ({
    record,
    shot: shots[index],
    stones: stoneLists[index],
    count: calculateScore(stoneLists[index]),
    differingStoneIds: findDifferingStoneIds(
      stoneLists[index],
      stoneLists[1 - index],
    ),
  }));
  const differenceCount = Math.max(
    ...sides.map(side => side.differingStoneIds.length),
  );

  return {
    sides,
    region: getDiagramRegion(
      [...currentStoneLists, ...nextStoneLists].flat(),
      shots,
    ),
    differenceText: joinParts([
      differenceCount === 0
        ? getText('compare.identical')
        : getText('compare.differences', {count: differenceCount}),
      moment === 'now' ? null : getText('shot.estimate'),
    ]),
    moment,
    setMoment,
  };
}
