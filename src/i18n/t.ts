import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { en } from './en/catalogue';
import { formatDate, formatDateTime, formatDay, formatNumber, formatQuantity } from './format';
import { keepFigures } from './order';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: { quantity: number; date: number; dateTime: number; day: string };
  }
}

export const i18n = createInstance().use({
  type: 'postProcessor',
  name: 'keepFigures',
  process: keepFigures,
});

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  postProcess: 'keepFigures',
  // React Native shows text as text, and printouts escape every value themselves.
  interpolation: { escapeValue: false },
});

// A string says how its values are written: {{wanted, quantity}}, {{count, number}}, {{dueOn, day}}.
const formats = {
  quantity: formatQuantity,
  number: formatNumber,
  day: formatDay,
  date: formatDate,
  dateTime: formatDateTime,
};
for (const [name, format] of Object.entries(formats)) {
  i18n.services.formatter?.add(name, (value) => format(value as never));
}

/** Words in one language. Printouts take one as a parameter, since they have a language of their own. */
export type Translate = TFunction;

// Most texts take no values, and i18next would work each of them out again at every render.
const plainTexts = new Map<string, string>();
i18n.on('languageChanged', () => plainTexts.clear());

const lookUp = i18n.t as (key: string, values?: object) => string;

function translate(key: string, values?: object): string {
  if (values) return lookUp(key, values);
  if (!plainTexts.has(key)) plainTexts.set(key, lookUp(key));
  return plainTexts.get(key)!;
}

/** Words in the app's language. Call it while rendering, never at the top of a module. */
export const t = translate as Translate;
