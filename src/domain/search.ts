import type {Situation, SituationRecord} from './types';

// Situations are immutable, so each is normalized once, not on every keystroke.
const searchTextCache = new WeakMap<Situation, string>();

/** Removes case, accents, typographic apostrophes and redundant whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function getSearchText(situation: Situation): string {
  let searchText = searchTextCache.get(situation);
  if (searchText === undefined) {
    searchText = normalizeText(`${situation.title} ${situation.opponent}`);
    searchTextCache.set(situation, searchText);
  }
  return searchText;
}

/** Keeps the records whose title or opponent contains each term of `query`. */
export function filterRecords(
  records: SituationRecord[],
  query: string,
): SituationRecord[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return records;
  }
  const terms = normalizedQuery.split(' ');
  return records.filter(({situation}) =>
    terms.every(term => getSearchText(situation).includes(term)),
  );
}
