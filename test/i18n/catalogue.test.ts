import { LANGUAGES } from '@/domain/language';
import { en } from '@/i18n/en/catalogue';
import { printLanguage } from '@/i18n/languages';

function flatten(catalogue: object, path = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const english = new Map(flatten(en));

/** Each key that a language needs, with the placeholders that it must keep. Plural forms differ by language. */
function required(language: string) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = [...english.keys()].flatMap((key) =>
    key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key],
  );
  const source = (key: string) => english.get(key) ?? english.get(key.replace(/_\w+$/, '_other'))!;
  return Object.fromEntries(keys.map((key) => [key, placeholders(source(key))]));
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  test('has every string and no other, each with its placeholders', () => {
    const strings = flatten(require(`@/i18n/translations/${language}`).default).filter(([, text]) =>
      text.trim(),
    );
    expect(Object.fromEntries(strings.map(([key, text]) => [key, placeholders(text)]))).toEqual(
      required(language),
    );
  });

  test('loads, and counts in its own words', async () => {
    const { t } = await printLanguage(language);
    for (const count of [0, 1, 2, 5, 11, 100, 1_000_000])
      expect(t('common.lines', { count })).not.toMatch(/line|\{/);
  });
});
