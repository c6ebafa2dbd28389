import {createDefaultCall, insertCall} from 'domain/calls';
import {createSituation} from 'domain/situation';
import {addStone} from 'domain/stones';
import type {SituationRecord} from 'domain/types';
import type {ShotKind} from 'simulation';
import {getCreationContext} from '../creationContext';
import {DOUBLES_POSITIONS} from './doubles';
import {HAMMER_POSITIONS} from './hammer';
import {NO_HAMMER_POSITIONS} from './noHammer';
import type {PlaybookGroup, PlaybookPosition} from './types';

const POSITIONS_BY_GROUP = {
  hammer: HAMMER_POSITIONS,
  noHammer: NO_HAMMER_POSITIONS,
  doubles: DOUBLES_POSITIONS,
};
const POSITIONS = {
  ...HAMMER_POSITIONS,
  ...NO_HAMMER_POSITIONS,
  ...DOUBLES_POSITIONS,
};

/** Also the entry's key in the translations. */
export type PlaybookKey = keyof typeof POSITIONS;

interface PlaybookTexts {
  title: string;
  objective: string;
  firstMissToAvoid: string;
  formatPurpose: (kind: ShotKind) => string;
}

export function listPlaybookKeys(group: PlaybookGroup): PlaybookKey[] {
  return Object.keys(POSITIONS_BY_GROUP[group]) as PlaybookKey[];
}

/** Each call returns a record with new ids. */
export function createPlaybookRecord(
  key: PlaybookKey,
  texts: PlaybookTexts,
): SituationRecord {
  const {scoreboard, doublesSetup, stones, calls}: PlaybookPosition =
    POSITIONS[key];
  const context = getCreationContext();
  const hammer = key in HAMMER_POSITIONS ? 'red' : 'yellow';
  const {title, objective} = texts;

  let record = createSituation(
    {
      ...scoreboard,
      title,
      objective,
      opponent: '',
      ownColor: 'red',
      hammer,
      doublesSetup,
    },
    context,
  );
  for (const [color, x, y] of stones) {
    record = addStone(record, {id: context.createId(), color, x, y});
  }
  for (const [
    index,
    [kind, turn, weight, targetX, targetY],
  ] of calls.entries()) {
    const details = {
      ...createDefaultCall(record),
      turn,
      weight,
      targetX,
      targetY,
      purpose: texts.formatPurpose(kind),
      missToAvoid: index === 0 ? texts.firstMissToAvoid : '',
    };
    record = insertCall(record, context.createId(), details, index);
  }
  return record;
}
