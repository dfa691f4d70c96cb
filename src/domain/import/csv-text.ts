// CSV has no types, so a spreadsheet runs or rewrites text that looks like a formula, a number or a date.
// Export guards such text, and import takes the guard off again.

const PLAIN_INTEGER = /^(?:0|[1-9]\d{0,10})$/;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const NUMBER_LIKE = new RegExp(
  `^(?=.{1,200}$)(?:true|false|(?=.*\\d)(?:[\\d .,:/+%$()-]|e(?=[\\d+-])|[ap]m|${MONTH})+)$`,
  'i',
);
const FORMULA_LIKE = /^'*[=+\-@\t\r]/;
const TEXT_FORMULA = /^="([^"]*)"$/;

/** `007` becomes `="007"`, which shows as 007, and `=1+1` becomes `'=1+1`. A plain integer comes to no harm. */
export function guardText(text: string): string {
  if (NUMBER_LIKE.test(text) && !PLAIN_INTEGER.test(text)) return `="${text}"`;
  return FORMULA_LIKE.test(text) ? `'${text}` : text;
}

export function unguardText(field: string): string {
  if (field.startsWith('=')) return TEXT_FORMULA.exec(field)?.[1] ?? field;
  return field.startsWith("'") && FORMULA_LIKE.test(field) ? field.slice(1) : field;
}
