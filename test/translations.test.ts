import { t } from 'i18next';
import { initializeTranslations } from '../src/i18n';
import { en } from '../src/i18n/en';
import { hi } from '../src/i18n/hi';

/** Replaces each text with the sorted names of its placeholders. */
function mapToPlaceholders(resource: object): unknown {
  return JSON.parse(JSON.stringify(resource), (_key, value) =>
    typeof value === 'string' ? [...new Set(value.match(/{{\w+}}/g))].sort().join() : value,
  );
}

test('Hindi has the keys and placeholders of English', () => {
  expect(mapToPlaceholders(hi)).toEqual(mapToPlaceholders(en));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  await initializeTranslations();

  expect([1, 2].map((count) => t('directory.resultCount', { count }))).toEqual([
    '1 advocate',
    '2 advocates',
  ]);
});
