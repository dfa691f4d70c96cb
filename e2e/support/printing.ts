import type { BrowserContext } from '@playwright/test';

export interface Printout {
  /** What "Save as PDF" would name the file. */
  title: string;
  html: string;
  pdf(): Promise<Buffer>;
}

/** Prints a page as the browser's own dialog would. */
async function renderPdf(context: BrowserContext, html: string): Promise<Buffer> {
  const page = await context.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

/** A headless browser has no print dialog, so this stands in for it in every frame that the app prints. */
export async function capturePrinting(
  context: BrowserContext,
  onPrint: (printout: Printout) => void,
): Promise<void> {
  await context.exposeFunction('reportPrint', (title: string, html: string) =>
    onPrint({ title, html, pdf: () => renderPdf(context, html) }),
  );
  await context.addInitScript(`
    document.addEventListener('load', ({ target }) => {
      if (!(target instanceof HTMLIFrameElement) || !target.contentDocument) return;
      const page = target.contentWindow;
      page.print = () => {
        const doctype = page.document.doctype ? '<!doctype html>' : '';
        reportPrint(page.document.title, doctype + page.document.documentElement.outerHTML);
        page.dispatchEvent(new Event('afterprint'));
      };
    }, true);`);
}
