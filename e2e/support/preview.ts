import type { Page } from '@playwright/test';

import { createPermissionStatuses } from '../../dev/fakes/permissions';
import type { DevHandle } from '../../dev/preview/devHandle';
import type { PreviewState } from '../../dev/preview/previewStore';
import type { Place } from '../../src/domain/places/place';
import type { Settings } from '../../src/domain/settings';
import type { PermissionState } from '../../src/services/interfaces/permissions';

interface OpenOptions {
  /** Replaces the fixture places. */
  places?: Place[];
  /** Applied over "all granted". */
  permissions?: Partial<PermissionState>;
  settings?: Partial<Settings>;
  world?: Partial<PreviewState>;
}

/** The dev entry in a page. */
export class PreviewPage {
  constructor(private readonly page: Page) {}

  /** Opens the app as a newcomer finds it: onboarding first, and a car that drives in real time. */
  async openFirstLaunch(): Promise<void> {
    await this.load('/');
    await this.page.waitForURL('/onboarding');
  }

  /** Opens Home after onboarding. The car moves only when the test drives it. */
  async open({ permissions, ...options }: OpenOptions = {}): Promise<void> {
    await this.openFirstLaunch();
    await this.run(
      async (dev, { places, world, permissions, settings }) => {
        if (places) dev.fakes.placeSource.places = places;
        dev.updateWorld({ timeMultiplier: 0, ...world });
        await dev.setPermissions(permissions);
        await dev.updateSettings({ isOnboarded: true, ...settings });
        dev.router.replace('/');
      },
      { ...options, permissions: { ...createPermissionStatuses('granted'), ...permissions } },
    );
    await this.page.waitForURL('/');
  }

  /** Opens a screen over the current one, with no page load. */
  async navigate(path: string): Promise<void> {
    await this.run((dev, href) => dev.router.navigate(href), path);
    await this.page.waitForURL(path);
  }

  /** Loads the page at `path`, as a relaunch or a deep link does. Stored data is kept. */
  async load(path: string): Promise<void> {
    // Without this, an error at startup would surface only as the test's timeout.
    const crash = new Promise((_resolve, reject) => this.page.once('pageerror', reject));
    const startup = this.page
      .goto(path)
      .then(() => this.page.waitForFunction(() => globalThis.gilmokDev !== undefined));
    await Promise.race([startup, crash]);
  }

  /** Runs `callback` in the page. It cannot close over variables: pass them in `argument`. */
  async run<Result, Argument = undefined>(
    callback: (dev: DevHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle = await this.page.evaluateHandle(() => globalThis.gilmokDev);
    return handle.evaluate(callback as never, argument);
  }
}
