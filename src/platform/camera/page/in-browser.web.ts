import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

import { openPage, type OpenPage } from './page.web';
import type { Report } from '../messages';

// Metro makes the file a part of the build, and gives its address.
const DECODER = { locateFile: () => wasmAddress as unknown as string };

export const openInBrowser = (root: HTMLElement, report: Report): OpenPage => openPage(root, DECODER, report);
