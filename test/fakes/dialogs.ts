import { posix } from 'node:path';
import { Platform } from 'react-native';
import { CACHE, disk, OUTSIDE, pathOf, uriOf } from './disk';
import { pickers } from './pickers';
import { windows } from './windows';

/** Where iOS puts its copy of a picked file. */
export const INBOX = '/app/tmp/app.gatepass-Inbox';

const coded = (code: string) => Object.assign(new Error(code), { code });
const PDF_HEADER = '%PDF-1.4\n';
const SYSTEM_TEXT_ZOOM = 130;
let filesMade = 0;

/** A file as the other side of a dialog gets it. A fake PDF holds the page that it was made from. */
function receive(uri: string) {
  const bytes = disk.read(uri);
  const text = Buffer.from(bytes).toString();
  const page = text.startsWith(PDF_HEADER) ? JSON.parse(text.slice(PDF_HEADER.length)) : {};
  return {
    name: posix.basename(pathOf(uri)),
    uri,
    bytes,
    text,
    ...(page as { html: string; width: number; height: number }),
  };
}
export { receive as readFile };

const fresh = () => ({
  /** What reached the print dialog: name, html, width, height. */
  printed: [] as ReturnType<typeof receive>[],
  /** What reached the share sheet: name, bytes, text, mimeType, and for a PDF html, width, height. */
  shared: [] as (ReturnType<typeof receive> & { mimeType?: string })[],
  sharedTexts: [] as string[],
  printOutcome: 'printed' as 'printed' | 'cancelled' | 'failed',
  /** `resolvesWithoutFile` is iOS's way of failing to save, and `neverAnswers` Android's of losing its view. */
  pdfOutcome: 'made' as 'made' | 'resolvesWithoutFile' | 'empty' | 'neverAnswers',
  hasShareTarget: true,
  /** The user chooses where to share to, and then backs out of that. */
  cancelsTarget: false,
  /** Dialogs stay open until this settles. */
  closed: Promise.resolve() as Promise<unknown>,
});

/** The system's print dialog and share sheet. Reset after each test. */
export const dialogs = { ...fresh(), reset: () => void Object.assign(dialogs, fresh()) };

export const expoPrint = {
  // The default paper is US Letter.
  async printToFileAsync({ html = '', width = 612, height = 792, textZoom = SYSTEM_TEXT_ZOOM }) {
    if (disk.full) throw coded('ERR_PDF_SAVING');
    if (dialogs.pdfOutcome === 'resolvesWithoutFile') return {};
    if (dialogs.pdfOutcome === 'neverAnswers') return new Promise<never>(() => {});
    const path = `${CACHE}/Print/0000-uuid-${filesMade++}.pdf`;
    disk.write(
      path,
      dialogs.pdfOutcome === 'empty' ? '' : PDF_HEADER + JSON.stringify({ html, width, height, textZoom }),
    );
    return { uri: uriOf(path), numberOfPages: 1 };
  },
  async printAsync({ uri }: { uri: string }) {
    windows.showSheet();
    dialogs.printed.push(receive(uri));
    await dialogs.closed;
    if (dialogs.printOutcome === 'cancelled') throw coded('ERR_PRINT_INCOMPLETE');
    if (dialogs.printOutcome === 'failed') throw coded('ERR_PRINTING_JOB_FAILED');
  },
};

export const expoSharing = {
  isAvailableAsync: async () => true,
  // Resolves whether the user sends the file or backs out.
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    if (!dialogs.hasShareTarget) throw coded('ERR_SHARING_FAILED');
    windows.showSheet();
    dialogs.shared.push({ ...receive(uri), mimeType });
    await dialogs.closed;
  },
};

export const textSharing = {
  async share({ message }: { message: string }) {
    if (!dialogs.hasShareTarget && Platform.OS === 'android') throw coded('E_UNABLE_TO_OPEN_DIALOG');
    windows.showSheet();
    dialogs.sharedTexts.push(message);
    // RCTActionSheetManager calls back only if the sharing was completed, or no target was chosen.
    if (dialogs.cancelsTarget && Platform.OS === 'ios') return new Promise<never>(() => {});
    return { action: 'sharedAction' };
  },
};

const CANCELLED = { canceled: true, assets: null };

export const expoDocumentPicker = {
  async getDocumentAsync() {
    windows.showSheet();
    if (!pickers.file) return CANCELLED;
    const { name, bytes, size = bytes.length } = pickers.file;
    const path = `${Platform.OS === 'ios' ? INBOX : OUTSIDE}/picked-${filesMade++}`;
    const wasFull = disk.full;
    disk.full = false;
    disk.write(path, bytes);
    disk.full = wasFull;
    return { canceled: false, assets: [{ name, size, uri: uriOf(path) }] };
  },
};

export const expoImagePicker = {
  launchImageLibraryAsync: async () =>
    pickers.photo
      ? { canceled: false, assets: [{ uri: uriOf(`${CACHE}/ImagePicker/photo.jpg`) }] }
      : CANCELLED,
};

/** A saved picture is the base64 of text such as `png 400x300`. */
export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (_uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) => ({
      async renderAsync() {
        const { width, height, isDamaged } = pickers.photo!;
        if (isDamaged) throw coded('ERR_IMAGE_LOADING_FAILED');
        const scale = Math.min(1, maxWidth / width, maxHeight / height);
        const size = `${Math.round(width * scale)}x${Math.round(height * scale)}`;
        return {
          saveAsync: async ({ format = 'jpeg', base64 = false }) => ({
            base64: base64 ? Buffer.from(`${format} ${size}`).toString('base64') : undefined,
          }),
        };
      },
    }),
  },
};
