import {listPlaybookKeys, type PlaybookKey} from 'data/playbook';
import {PLAYBOOK_GROUPS} from 'data/playbook/types';
import {calculateScore} from 'domain/count';
import {validateRecord} from 'domain/recordSchemas';
import {hasMoreStonesThanThrown} from 'domain/setupChecks';
import {countStones} from 'domain/stones';
import {formatShortCount} from 'formatters/count';
import {formatZone} from 'formatters/stone';
import {applyLanguage, getText} from 'i18n';
import {createTranslatedRecord} from 'scenes/playbook/createTranslatedRecord';
import {previewFirstCall, previewSequence} from 'simulation';

const keys = PLAYBOOK_GROUPS.flatMap(listPlaybookKeys);

/** The count, the zones of the red stones with the shooter last, and the number of yellow stones. */
const EXPECTED_RESULTS: Record<PlaybookKey, [string, string[], number]> = {
  cornerGuard: ['Yellow 1', ['Tight corner guard'], 1],
  aroundTheCorner: ['Red 1', ['Tight corner guard', 'Top eight-foot'], 0],
  splitTheHouse: ['Red 2', ['Top eight-foot', 'Top eight-foot'], 0],
  tiedComingHome: ['Red 1', ['Top four-foot', 'Top eight-foot'], 2],
  blankOrTakeOne: ['No count', [], 0],
  facingThree: ['Red 1', ['Top four-foot'], 3],
  freeze: ['Red 1', ['Tight corner guard', 'Back button'], 2],
  runback: [
    'Red 2',
    ['Top four-foot', 'Back eight-foot', 'Tight center guard'],
    0,
  ],
  centerGuard: ['No count', ['Tight center guard'], 0],
  aroundTheCenter: ['Red 1', ['Tight center guard', 'Top four-foot'], 1],
  oneUpWithout: ['Red 1', ['Tight center guard', 'Top four-foot'], 1],
  mustSteal: ['Yellow 1', ['Tight center guard', 'Long center guard'], 1],
  double: ['Red 2', ['Back eight-foot', 'Top twelve-foot'], 0],
  protectALead: ['Red 2', ['Top four-foot', 'Top eight-foot'], 2],
  doublesOpening: ['Red 1', ['Tight center guard', 'Top button'], 1],
  powerPlayDefense: ['Yellow 1', ['Tight center guard'], 1],
};

describe.each(keys)('%s', key => {
  afterEach(() => applyLanguage('en', []));

  test('the first call leaves the position that the text describes', () => {
    const {stones} = previewFirstCall(createTranslatedRecord(key))!.outcome;

    expect([
      formatShortCount(calculateScore(stones)),
      stones.filter(stone => stone.color === 'red').map(formatZone),
      countStones(stones, 'yellow'),
    ]).toEqual(EXPECTED_RESULTS[key]);
  });

  test('each call simulates as the shot that its purpose names', () => {
    const record = createTranslatedRecord(key);

    const shotNames = previewSequence(record).shots.map(shot =>
      getText(`shot.kind.${shot.kind!}`),
    );

    expect(shotNames).toEqual(record.calls.map(call => call.purpose));
  });

  test('the position can occur at its stone number', () => {
    expect(hasMoreStonesThanThrown(createTranslatedRecord(key))).toBe(false);
  });

  test.each(['en', 'fr'] as const)(
    'a copy in %s passes the loader',
    language => {
      applyLanguage(language, []);
      const record = createTranslatedRecord(key);

      expect(validateRecord(record)).toEqual(record);
    },
  );
});
