// Draws the icon and writes it in every size that phones and browsers ask for.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../e2e/support/chromium';

const PETROL = '#0B3C49';

// A raised boom barrier over a slip of paper, on a grid of 100. Gaps are cut out, not painted, because Android
// tints the one-colour icon by its outline alone.
const MARK = `
  <mask id="mark">
    <g fill="#fff">
      <path d="M48 47h25l11 11v34H48z" />
      <rect x="10" y="60" width="20" height="32" rx="2" />
      <rect x="4" y="88" width="32" height="4" />
      <g transform="rotate(-42 20 62)">
        <rect x="5" y="53" width="98" height="18" rx="4" fill="#000" />
        <rect x="8" y="56" width="92" height="12" rx="2" />
        <path d="M43 58h8l-4 8h-8zM59 58h8l-4 8h-8zM75 58h8l-4 8h-8zM91 58h7v2l-3 6h-8z" fill="#000" />
        <circle cx="20" cy="62" r="3" fill="#000" />
      </g>
    </g>
    <path d="M54 58h13M54 66h24" stroke="#000" stroke-width="3.5" />
    <path d="M57 78l6 6 12-11" stroke="#000" stroke-width="4.5" fill="none" />
  </mask>`;

interface Icon {
  path: string;
  size: number;
  /** The share of the side that the mark takes. Launchers crop an adaptive icon to a circle. */
  scale: number;
  ground?: 'square' | 'rounded';
}

const ICONS: Icon[] = [
  { path: 'assets/icon.png', size: 1024, scale: 0.7, ground: 'square' },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.46 },
  { path: 'assets/splash.png', size: 512, scale: 0.68 },
  { path: 'public/icons/192.png', size: 192, scale: 0.74, ground: 'rounded' },
  { path: 'public/icons/512.png', size: 512, scale: 0.74, ground: 'rounded' },
  { path: 'public/icons/maskable.png', size: 512, scale: 0.58, ground: 'square' },
];

function drawIcon({ size, scale, ground }: Icon): string {
  const inset = 50 * (1 - scale);
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100" style="display: block">${MARK}
    ${ground ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 16 : 0}" fill="${PETROL}" />` : ''}
    <g transform="translate(${inset} ${inset}) scale(${scale}) translate(6 3)">
      <rect y="-10" width="100" height="110" fill="#fff" mask="url(#mark)" />
    </g>
  </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    writeFileSync(icon.path, await page.locator('svg').screenshot({ omitBackground: true }));
  }
  await browser.close();
}

void main();
