import type { Page } from '@playwright/test';

import type { Language } from '@/domain/language';

import type { App } from '../../support/launch';
import { stepsOn } from '../../support/steps';
import { wordsOf } from './words';

/** Runs in the page, and ends once it has stopped changing. */
function stillness() {
  return new Promise<void>((resolve) => {
    const finish = () => (changes.disconnect(), resolve());
    let timer = setTimeout(finish, 150);
    const changes = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, 150);
    });
    changes.observe(document.body, { childList: true, characterData: true, subtree: true });
  });
}

export async function settle(page: Page) {
  await page.getByRole('progressbar').filter({ visible: true }).first().waitFor({ state: 'hidden' });
  await page.evaluate(stillness);
}

/** The tour's steps, by catalogue key. `look` is called at each stop. */
export function guideOn(app: App, language: Language, look: (stop: string) => Promise<void>) {
  const { page } = app;
  const steps = stepsOn(page);
  const { word, starting } = wordsOf(language);
  const press = (key: string) => steps.press(starting(key));
  const exactly = (key: string) => steps.press(word(key));
  const back = () => exactly('common.back');
  const at = async (stop: string) => {
    await settle(page);
    await look(stop);
  };
  const open = async (key: string) => {
    await press(key);
    await at(key);
  };
  return {
    app,
    page,
    steps,
    word,
    starting,
    press,
    exactly,
    back,
    at,
    open,
    type: (key: string, text: string) => steps.type(starting(key), text),
    see: (key: string) => steps.see(starting(key)),
    close: () => exactly('common.close'),
    /** Opens what the control leads to, looks at it and leaves. */
    async visit(key: string, leave = back) {
      await open(key);
      await leave();
    },
    async fromMenu(key: string) {
      await exactly('common.more');
      await exactly(key);
      await at(key);
    },
    /** A tablet shows a detail beside its list, with nothing to leave. */
    async leaveDetail() {
      await settle(page);
      if (await steps.button(word('common.back')).isVisible()) await back();
    },
    async enterSample() {
      await page.goto('/');
      await exactly('sample.try');
      await steps.button(word('inventory.newPass')).waitFor();
    },
  };
}

export type Guide = ReturnType<typeof guideOn>;
