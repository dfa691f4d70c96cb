import { ok, type Result } from '@/domain/problem';
import { oneAtATime } from '@/platform/errors/device-call';

import { safeFileName } from './file-name';
import type { Delivery, Handover, PrintJob } from './handover';

const openPrintDialog = oneAtATime();

// Kept until the next job, because some browsers return from print() while their dialog is still open.
let lastFrame: HTMLIFrameElement | undefined;

export function printHtml({ html, width, height, name }: PrintJob): Promise<Result<Handover>> {
  return openPrintDialog<Handover>('printFailed', async () => {
    const title = safeFileName(`${name}.pdf`).replace(/\.pdf$/, '');
    const page = await loadInFrame(html, title);
    const paper = page.document.createElement('style');
    paper.textContent = `@page { size: ${width}pt ${height}pt }`;
    page.document.head.prepend(paper);
    await page.document.fonts.ready;

    // "Save as PDF" names the file after the frame in some browsers, and after the tab in others.
    const tabTitle = document.title;
    document.title = page.document.title = title;
    page.addEventListener('afterprint', () => (document.title = tabTitle));
    page.print();
    return ok('offered');
  });
}

export { printHtml as savePdf, printHtml as sharePdf };

export async function preparePdf(job: PrintJob): Promise<Result<Delivery>> {
  return ok(() => printHtml(job));
}

function loadInFrame(html: string, title: string): Promise<Window> {
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, inert: true });
  // Without allow-scripts, nothing in a printed page can run.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  lastFrame = frame;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow!);
    document.body.append(frame);
  });
}
