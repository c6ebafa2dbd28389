import {randomLcg} from 'd3-random';
import {
  MAX_CALL_COUNT,
  MAX_STONES_PER_COLOR,
  MAX_TEXT_LENGTHS,
  type TextFieldName,
} from 'domain/limits';
import {resolvePosition} from 'domain/placement';
import {
  STONE_COLORS,
  TURNS,
  WEIGHTS,
  type SheetStone,
  type SituationRecord,
} from 'domain/types';
import {buildRecord} from './buildRecord';

const VOCABULARY =
  'draw guard freeze around the corner center button steal hammer roll tap back weight narrow wide heavy light sweep line shot rock split house peel raise'.split(
    ' ',
  );

type Random = () => number;

function chooseItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

function generateLongestText(
  fieldName: TextFieldName,
  prefix: string,
  random: Random,
): string {
  let text = prefix;
  while (text.length < MAX_TEXT_LENGTHS[fieldName]) {
    text += ` ${chooseItem(VOCABULARY, random)}`;
  }
  return `${text.slice(0, MAX_TEXT_LENGTHS[fieldName] - 1)}.`;
}

/** Alternating colors; about 70% in or near the house and the rest as guards. */
export function generateStones(
  stoneCount: number,
  random: Random,
): SheetStone[] {
  const stones: SheetStone[] = [];
  for (let index = 0; index < stoneCount; index += 1) {
    const x = 3 * random() - 1.5;
    const y = random() < 0.7 ? 3.2 * random() - 1.5 : 2 + 3 * random();
    stones.push({
      id: `stone-${index}`,
      color: STONE_COLORS[(index + 1) % 2],
      ...resolvePosition({x, y}, stones),
    });
  }
  return stones;
}

/** Situations at every limit: 16 stones, 16 calls and the longest texts. */
export function generateBook(
  situationCount: number,
  seed = 1,
): SituationRecord[] {
  const random = randomLcg(seed);
  return Array.from({length: situationCount}, (_, index) =>
    buildRecord({
      title: generateLongestText('title', `Situation ${index + 1}:`, random),
      opponent: generateLongestText('opponent', 'Team', random),
      objective: generateLongestText('objective', 'Score', random),
      iceNote: generateLongestText('iceNote', 'Ice', random),
      endNumber: 12,
      ownScore: 28,
      oppScore: 30,
      hammer: 'yellow',
      updatedAt: new Date(
        Date.UTC(2026, 11, 1) - index * 3_600_000,
      ).toISOString(),
      stones: generateStones(2 * MAX_STONES_PER_COLOR, random).map(
        ({color, x, y}) => [color, x, y],
      ),
      calls: Array.from({length: MAX_CALL_COUNT}, () => ({
        turn: chooseItem(TURNS, random),
        weight: chooseItem(WEIGHTS, random),
        purpose: generateLongestText('purpose', 'Play', random),
        missToAvoid: generateLongestText('missToAvoid', 'Never', random),
        targetX: 2 * random() - 1,
        targetY: 3 * random() - 1,
      })),
    }),
  );
}
