import { inOneLine, isolated } from '@/i18n/bidi';
import { speak } from '@/i18n/languages';
import { t } from '@/i18n/t';

const shown = (text: string) => text.replaceAll('\u2068', '<').replaceAll('\u2069', '>');

test('in English a line of facts is plain text', async () => {
  await speak('en', () => {});
  expect(inOneLine('GP-00001', '', false, 'Site office')).toBe('GP-00001 · Site office');
});

test('in Urdu each Latin fact is isolated once, also when the line becomes a title', async () => {
  await speak('ur', () => {});
  expect(shown(isolated(inOneLine('GP-00001', 'گودام', '2 inch pipe')))).toBe(
    '<GP-00001> · گودام · <2 inch pipe>',
  );
});

test.each(['ur', 'ar'] as const)(
  'in %s an amount in a sentence keeps the order that it has alone',
  async (language) => {
    await speak(language, () => {});
    const amount = { quantity: 75_000, unit: 'pcs' };
    const alone = t('common.amount', amount);
    expect(alone).toMatch(/^(75|٧٥) pcs$/);
    expect(shown(t('inventory.change.inStock', amount))).toContain(`<${alone}>`);
  },
);
