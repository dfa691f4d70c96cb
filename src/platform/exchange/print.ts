import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import PQueue from 'p-queue';

import { ok, type Result } from '@/domain/problem';
import { callDevice, oneAtATime } from '@/platform/errors/device-call';
import { errorCode } from '@/platform/errors/device-errors';

import { saveStoredFile } from './files';
import type { Delivery, Handover, PrintJob, StoredFile } from './handover';
import { outboxFile } from './outbox';
import { shareStoredFile } from './share';

/** A slow phone is given this long for any PDF, and a second more for each so many characters of it. */
const PATIENCE_MS = 15_000;
const CHARACTERS_A_SECOND = 20_000;

const openPrintDialog = oneAtATime();
const renders = new PQueue({ concurrency: 1, throwOnTimeout: true });

/**
 * Android keeps no reference to the view that renders a PDF. If it is garbage collected, which a second render makes
 * likelier, the call never returns. So renders take turns, and have a timeout.
 */
async function render({ html, width, height }: PrintJob): Promise<File> {
  const timeout = PATIENCE_MS + (html.length / CHARACTERS_A_SECOND) * 1000;
  // Left to itself, Android enlarges the text with the system's font size, and every page overflows.
  const { uri } = await renders.add(() => printToFileAsync({ html, width, height, textZoom: 100 }), {
    timeout,
  });
  return new File(uri);
}

/** The file lasts until the next start. */
function makePdf(job: PrintJob): Promise<Result<StoredFile>> {
  return callDevice('pdfFailed', async () => {
    const rendered = await render(job);
    // iOS can report success without having written anything.
    if (!rendered.exists || rendered.size === 0) throw new Error('The PDF is missing or empty');
    const named = outboxFile(`${job.name}.pdf`);
    await rendered.move(named);
    return ok({ uri: named.uri, mimeType: 'application/pdf' });
  });
}

/** Opens the system's print dialog, which also offers saving as PDF. */
export function printHtml(job: PrintJob): Promise<Result<Handover>> {
  return openPrintDialog<Handover>('printFailed', async () => {
    // Printing the file, not the HTML, keeps the page size and names the print job.
    const pdf = await makePdf(job);
    if (!pdf.ok) return pdf;
    try {
      await printAsync({
        uri: pdf.value.uri,
        orientation: job.width > job.height ? 'landscape' : 'portrait',
      });
      return ok('offered');
    } catch (error) {
      if (errorCode(error) === 'ERR_PRINT_INCOMPLETE') return ok('cancelled');
      throw error;
    }
  });
}

/** Opens the share sheet with the PDF. The browser opens its print dialog instead. */
export async function sharePdf(job: PrintJob): Promise<Result<Handover>> {
  const pdf = await makePdf(job);
  return pdf.ok ? shareStoredFile(pdf.value) : pdf;
}

/** `savePdf` in two steps, for a long PDF that is made behind a dialog: this makes it, and its result saves it. */
export async function preparePdf(job: PrintJob): Promise<Result<Delivery>> {
  const pdf = await makePdf(job);
  return pdf.ok ? ok(() => saveStoredFile(pdf.value)) : pdf;
}

/** Asks for a folder and saves the PDF there. The browser opens its print dialog instead. */
export async function savePdf(job: PrintJob): Promise<Result<Handover>> {
  const save = await preparePdf(job);
  return save.ok ? save.value() : save;
}
