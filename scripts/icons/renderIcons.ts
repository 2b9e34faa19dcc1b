import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/findChromium';
import { darkColors } from '../../src/theme/colors';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../assets/images');

interface IconSpec {
  fileName: string;
  sourceName: string;
  sizePx: number;
  /** The mark's share of the image width. */
  markRatio: number;
  background?: string;
}

/** Android may mask an adaptive icon down to a circle of 66 dp in 108. */
const ADAPTIVE_MARK_RATIO = 0.56;

const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    sourceName: 'mark.svg',
    sizePx: 1024,
    markRatio: 0.84,
    background: `linear-gradient(${darkColors.surfaceRaised}, ${darkColors.background})`,
  },
  {
    fileName: 'adaptive-icon.png',
    sourceName: 'mark.svg',
    sizePx: 1024,
    markRatio: ADAPTIVE_MARK_RATIO,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sourceName: 'mark-monochrome.svg',
    sizePx: 1024,
    markRatio: ADAPTIVE_MARK_RATIO,
  },
  { fileName: 'splash-icon.png', sourceName: 'mark.svg', sizePx: 1024, markRatio: 1 },
  {
    fileName: 'notification-icon.png',
    sourceName: 'mark-monochrome.svg',
    sizePx: 96,
    markRatio: 1,
  },
];

function createIconHtml({ sourceName, markRatio, background = 'none' }: IconSpec): string {
  const svg = readFileSync(path.join(IMAGE_DIRECTORY, 'source', sourceName), 'utf8');
  return `<!doctype html>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="width: ${markRatio * 100}vw; display: grid">${svg}</div>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
