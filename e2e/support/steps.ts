import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** What a user does on whichever screen is in front. A dialog comes last in the page, so the last match is taken. */
export function stepsOn(page: Page) {
  const texts = (text: Name) => page.getByText(text, { exact: true }).filter({ visible: true });
  const button = (name: Name) => page.getByRole('button', { name, exact: true }).last();
  const field = (label: Name) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  return {
    texts,
    button,
    field,
    press: (name: Name) => button(name).click(),
    type: (label: Name, text: string) => field(label).fill(text),
    see: (text: Name) => expect(texts(text).first()).toBeVisible(),
  };
}

/** Goes by where the rows are drawn. A list reuses its rows, so after a search their order in the page is another. */
export async function expectTopDown(rows: Locator, texts: RegExp[]) {
  const drawn = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  await expect.poll(drawn).toEqual(texts.map((text) => expect.stringMatching(text)));
}
