import type {GameState} from 'domain/game';
import {clampValue} from 'domain/sheet';
import type {Discipline} from 'domain/types';
import {
  END_OUTCOME_COUNTS,
  MAX_TABULATED_LEAD,
  OUTCOME_POINTS,
} from './endOutcomes';

/** Sparse rows are smoothed with this many ends of the discipline's overall distribution. */
const PRIOR_END_COUNT = 10;
/** Larger leads are treated as this one. */
const MAX_LEAD = 20;

/** By ends remaining, then by MAX_LEAD + the hammer team's lead. */
const hammerProbabilityCache: Record<Discipline, number[][]> = {
  fourPlayer: [],
  mixedDoubles: [],
};

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function normalizeCounts(counts: number[]): number[] {
  const total = sumValues(counts);
  return counts.map(count => count / total);
}

/** The probability of each of OUTCOME_POINTS, as a function of the hammer team's lead. */
function createOutcomeModel(
  discipline: Discipline,
  endsRemaining: number,
): (lead: number) => number[] {
  const tables = END_OUTCOME_COUNTS[discipline];
  const allRows = tables.flatMap(table => Object.values(table));
  const prior = normalizeCounts(
    OUTCOME_POINTS.map((_, column) =>
      sumValues(allRows.map(row => row[column])),
    ),
  );
  const countsByLead = tables[Math.min(endsRemaining, tables.length) - 1];
  return lead => {
    const row: number[] | undefined =
      countsByLead[clampValue(lead, -MAX_TABULATED_LEAD, MAX_TABULATED_LEAD)];
    return normalizeCounts(
      prior.map(
        (probability, column) =>
          (row?.[column] ?? 0) + PRIOR_END_COUNT * probability,
      ),
    );
  };
}

/** A blank repeats this state, so its recursion is solved in closed form. */
function solveTiedLastEnd(discipline: Discipline): number {
  const probabilities = createOutcomeModel(discipline, 1)(0);
  const blankProbability = probabilities[OUTCOME_POINTS.indexOf(0)];
  const scoreProbability = sumValues(
    probabilities.filter((_, column) => OUTCOME_POINTS[column] > 0),
  );
  return discipline === 'fourPlayer'
    ? scoreProbability / (1 - blankProbability)
    : (scoreProbability + blankProbability) / (1 + blankProbability);
}

const TIED_LAST_END_PROBABILITIES: Record<Discipline, number> = {
  fourPlayer: solveTiedLastEnd('fourPlayer'),
  mixedDoubles: solveTiedLastEnd('mixedDoubles'),
};

function calculateHammerProbabilities(
  discipline: Discipline,
  endsRemaining: number,
): number[] {
  const getOutcomeProbabilities = createOutcomeModel(discipline, endsRemaining);
  const winProbabilities: number[] = [];
  for (let lead = -MAX_LEAD; lead <= MAX_LEAD; lead += 1) {
    const state = {
      discipline,
      endsRemaining,
      scoreDifference: lead,
      hasHammer: true,
    };
    const probabilities = getOutcomeProbabilities(lead);
    const winProbability =
      endsRemaining === 1 && lead === 0
        ? TIED_LAST_END_PROBABILITIES[discipline]
        : sumValues(
            OUTCOME_POINTS.map(
              (points, column) =>
                probabilities[column] *
                getWinProbabilityAfterEnd(state, points),
            ),
          );
    // Rows for large leads are sparse; a running maximum keeps the result monotonic.
    winProbabilities.push(
      clampValue(winProbability, winProbabilities.at(-1) ?? 0, 1),
    );
  }
  return winProbabilities;
}

function getHammerProbability(
  discipline: Discipline,
  endsRemaining: number,
  lead: number,
): number {
  if (endsRemaining < 1) {
    return lead === 0
      ? TIED_LAST_END_PROBABILITIES[discipline]
      : Number(lead > 0);
  }
  const cache = hammerProbabilityCache[discipline];
  cache[endsRemaining] ??= calculateHammerProbabilities(
    discipline,
    endsRemaining,
  );
  return cache[endsRemaining][MAX_LEAD + clampValue(lead, -MAX_LEAD, MAX_LEAD)];
}

export function getWinProbability({
  discipline,
  endsRemaining,
  scoreDifference,
  hasHammer,
}: GameState): number {
  return hasHammer
    ? getHammerProbability(discipline, endsRemaining, scoreDifference)
    : 1 - getHammerProbability(discipline, endsRemaining, -scoreDifference);
}

/** `points` is what the team scores in the current end, and negative when its opponent scores. */
export function getWinProbabilityAfterEnd(
  state: GameState,
  points: number,
): number {
  const hasHammerAfterBlank =
    state.discipline === 'fourPlayer' ? state.hasHammer : !state.hasHammer;
  return getWinProbability({
    discipline: state.discipline,
    endsRemaining: state.endsRemaining - 1,
    scoreDifference: state.scoreDifference + points,
    hasHammer: points === 0 ? hasHammerAfterBlank : points < 0,
  });
}
