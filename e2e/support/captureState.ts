import type { Page } from '@playwright/test';

import type { PreviewPage } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the app's animations and image fades. */
const SETTLE_DELAY_MS = 400;

const DEVICES = {
  regular: { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  narrow: { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  /** What the regular device shows above its keyboard. */
  keyboard: { width: 390, height: 508, insets: { top: 47, right: 0, bottom: 0, left: 0 } },
};

type Variant = readonly [
  device: keyof typeof DEVICES,
  theme: 'dark' | 'light',
  language: 'en' | 'ko',
];

const VARIANTS_BY_LAYOUT = {
  portrait: [
    ['regular', 'dark', 'en'],
    ['regular', 'dark', 'ko'],
    ['regular', 'light', 'ko'],
    ['regular', 'light', 'en'],
    ['narrow', 'dark', 'en'],
    ['narrow', 'light', 'ko'],
  ],
  landscape: [
    ['landscape', 'dark', 'en'],
    ['landscape', 'light', 'ko'],
  ],
  keyboard: [
    ['keyboard', 'dark', 'en'],
    ['keyboard', 'light', 'ko'],
  ],
} satisfies Record<string, Variant[]>;

export type CaptureState = (
  name: string,
  options?: { layout?: keyof typeof VARIANTS_BY_LAYOUT },
) => Promise<void>;

/** Gives `page` a phone's safe area, and returns the function that photographs it. */
export async function createCaptureState(page: Page, preview: PreviewPage): Promise<CaptureState> {
  const session = await page.context().newCDPSession(page);

  async function emulateDevice(deviceName: keyof typeof DEVICES) {
    const { insets, ...size } = DEVICES[deviceName];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }

  // The settings change in memory only, so that a test can inject a storage failure first.
  async function applyVariant([deviceName, theme, language]: Variant) {
    await emulateDevice(deviceName);
    await preview.run((dev, appearance) => dev.showAppearance(appearance), { theme, language });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    // An image on a covered screen loads lazily, and never completes.
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || !image.checkVisibility()),
    );
  }

  await emulateDevice('regular');
  return async (name, { layout = 'portrait' } = {}) => {
    for (const variant of VARIANTS_BY_LAYOUT[layout]) {
      const [deviceName, theme, language] = variant;
      const suffix = deviceName === 'regular' ? '' : `.${deviceName}`;
      await applyVariant(variant);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${theme}.${language}${suffix}.png`,
        style: '[data-testid="simulator-handle"], .__expo_fast_refresh { display: none }',
      });
    }
    await applyVariant(['regular', 'dark', 'en']);
  };
}
