import {formatBriefText} from 'formatters/brief';
import {formatRelativeTime} from 'formatters/date';
import {formatDecimal} from 'formatters/number';
import {applyLanguage, getText} from 'i18n';
import en from 'i18n/en';
import fr from 'i18n/fr';
import {buildRecord} from '../support/records';

/** A singular form may spell out its count, so it is left out. */
function listPlaceholders(tree: object, path = ''): string[] {
  return Object.entries(tree)
    .filter(([key]) => key !== 'one')
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? (value.match(/%\{\w+\}/g) ?? []).map(
            placeholder => `${path}${key} ${placeholder}`,
          )
        : listPlaceholders(value, `${path}${key}.`),
    )
    .sort();
}

test('French has the same placeholders as English', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

test.each([
  ['system', ['fr', 'en'], 'Retour'],
  ['system', ['de', 'fr'], 'Retour'],
  ['system', ['de'], 'Back'],
  ['en', ['fr'], 'Back'],
] as const)(
  'the setting %s on a phone set to %j reads "%s"',
  (setting, languageCodes, expectedText) => {
    applyLanguage(setting, [...languageCodes]);

    expect(getText('common.back')).toBe(expectedText);
  },
);

describe('in French', () => {
  beforeEach(() => applyLanguage('fr', []));

  test.each([
    [0, '0 ajoutée'],
    [1, '1 ajoutée'],
    [2, '2 ajoutées'],
  ])('a count of %s reads "%s"', (count, expectedText) => {
    expect(getText('backup.added', {count})).toBe(expectedText);
  });

  test('decimals have a comma', () => {
    expect(formatDecimal(-0.3, 3)).toBe('−0,300');
  });

  test('dates have French month names', () => {
    expect(
      formatRelativeTime('2027-02-04T12:00:00', Date.parse('2027-06-01')),
    ).toBe('4 févr.');
  });

  test('the shared brief is translated', () => {
    const record = buildRecord({endNumber: 7, oppScore: 2, hammer: 'red'});

    expect(formatBriefText(record)).toContain(
      'Deux points de retard avec le marteau, deux bouts à jouer',
    );
  });
});
