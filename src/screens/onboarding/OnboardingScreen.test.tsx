import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createPermissionStatuses } from '../../../dev/fakes/permissions';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';

const DISCLOSURE = /collects location data .* even when the app is closed or not in use/;

async function renderFirstLaunch({ answers = {}, ...options } = {}) {
  const app = await renderApp({
    settings: { isOnboarded: false },
    permissions: createPermissionStatuses('undetermined'),
    ...options,
  });
  Object.assign(app.services.permissions.answers, answers);
  return app;
}

const MAIN_BUTTON = { name: /^(Continue|Next|Pick a road)$/ };

/** Presses the main button `count` times, at a reader's pace. */
async function pressMainButton(count = 1) {
  for (let index = 0; index < count; index += 1) {
    fireEvent.press(screen.getByRole('button', MAIN_BUTTON));
    await flushUpdates(1000);
  }
}

/** The presses that lead from the introduction to each step, when every answer is "granted". */
const PRESS_COUNTS = { foregroundLocation: 1, backgroundLocation: 3, notifications: 5 };

async function openStep(kind, options) {
  const app = await renderFirstLaunch(options);
  await pressMainButton(PRESS_COUNTS[kind]);
  return app;
}

async function finishOnboarding() {
  while (!screen.queryByRole('button', { name: 'Pick a road' })) await pressMainButton();
  await pressMainButton();
}

describe('introduction', () => {
  it('opens on a first launch', async () => {
    await renderFirstLaunch();
    expect(screen.getByRole('heading', { name: /No destination\.\sJust a road\./ })).toBeVisible();
  });

  it("starts in the device's language", async () => {
    await renderFirstLaunch({ language: 'ko' });
    expect(screen.getByRole('button', { name: '계속' })).toBeOnTheScreen();
  });

  it('is replaced by a single Home for a user who has finished it', async () => {
    const app = await renderApp({ url: '/onboarding' });

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });
});

describe('prompts', () => {
  it('come in the order "while using", "always", notifications', async () => {
    const app = await renderFirstLaunch();

    await finishOnboarding();

    expect(app.services.permissions.requests).toEqual([
      'foregroundLocation',
      'backgroundLocation',
      'notifications',
    ]);
  });

  it('leave out "always" when "while using" is denied', async () => {
    const app = await renderFirstLaunch({ answers: { foregroundLocation: 'denied' } });

    await finishOnboarding();

    expect(app.services.permissions.requests).toEqual(['foregroundLocation', 'notifications']);
  });

  it('leave out the permissions that are already granted', async () => {
    const app = await renderFirstLaunch({ permissions: { notifications: 'undetermined' } });

    await finishOnboarding();

    expect(app.services.permissions.requests).toEqual(['notifications']);
  });

  it('do not open on the second tap of a double tap', async () => {
    const app = await renderFirstLaunch();

    fireEvent.press(screen.getByRole('button', MAIN_BUTTON));
    await flushUpdates(100);
    await pressMainButton();

    expect(app.services.permissions.requests).toEqual([]);
  });
});

describe('the "always" step', () => {
  it('shows the disclosure before its prompt', async () => {
    const app = await openStep('backgroundLocation');

    expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
    expect(app.services.permissions.requests).not.toContain('backgroundLocation');
  });

  it("says what Android's settings page will ask", async () => {
    await openStep('backgroundLocation', { platform: 'android' });
    expect(screen.getByText(/Choose “Allow all the time”/)).toBeOnTheScreen();
  });

  it('can be declined without a prompt on Android', async () => {
    const app = await openStep('backgroundLocation', { platform: 'android' });

    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

    expect(screen.getByLabelText('Step 3 of 3')).toBeOnTheScreen();
    expect(app.services.permissions.requests).not.toContain('backgroundLocation');
  });

  it('leads only to the prompt on iOS', async () => {
    await openStep('backgroundLocation', { platform: 'ios' });
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });
});

describe('feedback', () => {
  it.each([
    ['foregroundLocation', 'granted', 'Location is on'],
    ['foregroundLocation', 'denied', "Nearby roads can't be found"],
    ['backgroundLocation', 'granted', 'Gilmok will keep speaking beside other apps'],
    ['backgroundLocation', 'denied', 'Announcements will work only while Gilmok is open'],
    ['notifications', 'granted', 'Notifications are on'],
    ['notifications', 'denied', 'Cards will stay inside the app'],
  ])('follows %s being %s', async (kind, answer, expectedMessage) => {
    await openStep(kind, { answers: { [kind]: answer } });

    await pressMainButton();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks for precise location after an approximate grant', async () => {
    const app = await openStep('foregroundLocation');
    app.services.permissions.state.isLocationPrecise = false;

    await pressMainButton();

    expect(screen.getByText('Announcements need precise location')).toBeOnTheScreen();
  });

  it('links a denial to system settings', async () => {
    const app = await openStep('foregroundLocation', { answers: { foregroundLocation: 'denied' } });
    await pressMainButton();

    fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

    expect(app.services.permissions.openedSettings).toEqual(['app']);
  });

  it('follows a grant made in system settings', async () => {
    const app = await openStep('foregroundLocation', { answers: { foregroundLocation: 'denied' } });
    await pressMainButton();

    await app.setForeground(false);
    app.services.permissions.state.foregroundLocation = 'granted';
    await app.setForeground(true);

    expect(screen.getByText('Location is on')).toBeOnTheScreen();
  });

  it('reports a prompt that fails, and offers the next step', async () => {
    const app = await openStep('foregroundLocation');
    app.services.permissions.request = () => Promise.reject(new Error('No activity'));

    await pressMainButton();

    expect(screen.getByText(/Couldn't ask for permission/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });
});

describe('finishing', () => {
  it('opens Home with nothing to go back to', async () => {
    const app = await renderFirstLaunch();

    await finishOnboarding();

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  it.each([
    [{ foregroundLocation: 'denied' }, 'Location needed to find nearby roads'],
    [{ foregroundLocation: 'undetermined' }, 'Location needed to find nearby roads'],
    [{ backgroundLocation: 'denied' }, 'Announcements work only while Gilmok is open'],
    [{ notifications: 'denied' }, 'Notifications are off, so cards stay inside the app'],
  ])("shows Home's notice after the answer %j", async (answers, expectedMessage) => {
    await renderFirstLaunch({ answers });

    await finishOnboarding();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays on the last step and reports a failed settings write', async () => {
    const app = await renderFirstLaunch();
    app.services.keyValueStore.failWritesFrom();

    await finishOnboarding();

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/onboarding');
  });
});
