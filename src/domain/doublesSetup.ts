import type {Point} from './sheet';
import {addStone, getOpposingColor} from './stones';
import type {SituationRecord, StoneColor} from './types';

export const DOUBLES_FORMATIONS = [
  'center',
  'powerPlayLeft',
  'powerPlayRight',
] as const;
type DoublesFormation = (typeof DOUBLES_FORMATIONS)[number];

export interface DoublesSetup {
  hammer: StoneColor;
  formation: DoublesFormation;
}

const POSITIONED_STONES: Record<
  DoublesFormation,
  {houseStone: Point; guard: Point}
> = {
  center: {houseStone: {x: 0, y: -0.465}, guard: {x: 0, y: 3.345}},
  powerPlayLeft: {
    houseStone: {x: -1.219, y: 0.145},
    guard: {x: -1.11, y: 3.345},
  },
  powerPlayRight: {
    houseStone: {x: 1.219, y: 0.145},
    guard: {x: 1.11, y: 3.345},
  },
};

/** Makes an empty record a mixed doubles end with its two positioned stones. */
export function applyDoublesSetup(
  record: SituationRecord,
  {hammer, formation}: DoublesSetup,
  createId: () => string,
): SituationRecord {
  const {houseStone, guard} = POSITIONED_STONES[formation];
  const doublesRecord: SituationRecord = {
    ...record,
    situation: {...record.situation, discipline: 'mixedDoubles', hammer},
  };
  return [
    {...houseStone, id: createId(), color: hammer},
    {...guard, id: createId(), color: getOpposingColor(hammer)},
  ].reduce(addStone, doublesRecord);
}
