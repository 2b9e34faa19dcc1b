import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { STRINGS_BY_LANGUAGE } from '../../i18n';
import { DEFAULT_BASE_URLS } from '../../services/publicData/operations';
import { LICENSED_WORKS } from './licenses';

it.each([
  [/About Gilmok/, 'Version 1.0.0'],
  ['Data sources', 'Korea Tourism Organization'],
  ['Privacy', 'Who sees what'],
  ['Licences', /open-source works/],
])('opens the page %s from Settings', async (name, expectedText) => {
  await renderApp({ url: '/settings' });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('data sources', () => {
  it("links the coastline's credit to its licence", async () => {
    const app = await renderApp({ url: '/settings/sources' });

    fireEvent.press(screen.getByRole('link', { name: /© OpenStreetMap contributors/ }));
    await flushUpdates();

    expect(app.services.linking.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });

  it('reports a link that no app opens', async () => {
    const app = await renderApp({ url: '/settings/sources' });
    app.services.linking.supportedSchemes = [];

    fireEvent.press(screen.getByRole('link', { name: /Base map/ }));
    await flushUpdates();

    expect(screen.getByText("Couldn't open the page.")).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it.each(Object.keys(STRINGS_BY_LANGUAGE))('names each data host in %s', async (language) => {
    await renderApp({ url: '/settings/privacy', language });

    const expectedHosts = Object.values(DEFAULT_BASE_URLS).map((url) => new URL(url).host);
    expect(screen.getByText(expectedHosts.join(' · '))).toBeOnTheScreen();
  });
});

describe('licences', () => {
  it('renders only the first rows of the list', async () => {
    await renderApp({ url: '/settings/licenses' });

    expect(screen.getByText(LICENSED_WORKS[0].name)).toBeOnTheScreen();
    expect(screen.queryByText(LICENSED_WORKS.at(-1).name)).toBeNull();
  });

  it('opens the text of a tapped package', async () => {
    await renderApp({ url: '/settings/licenses' });

    fireEvent.press(screen.getByRole('button', { name: /^@babel\/core/ }));

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  it("includes the typeface's licence", async () => {
    await renderApp({ url: '/settings/license?name=Pretendard' });
    expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });

  it('shows the not-found page for an unknown name', async () => {
    await renderApp({ url: '/settings/license?name=unknown' });
    expect(screen.getByText('This road ends here')).toBeOnTheScreen();
  });
});
