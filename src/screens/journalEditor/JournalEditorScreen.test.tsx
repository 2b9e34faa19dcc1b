import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  layOutOffscreenPoster,
  renderWithTrip,
  STOP_PLACE,
  type TripOptions,
} from '../../../dev/testing/journalTrips';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart, START } from '../../../dev/testing/testRoads';
import { DOUBLE_TAP_WINDOW_MS } from '../../hooks/useIsInDoubleTapWindow';

const DEFAULT_TITLE = 'Wednesday afternoon on Route 7';
const PICKED_URI = 'file:///cache/picked.jpg';

const renderEditor = (trip?: TripOptions, options?: Parameters<typeof renderApp>[0]) =>
  renderWithTrip((tripId) => `/records/${tripId}/edit`, trip, options);

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function save() {
  await pressButton('Save');
  await layOutOffscreenPoster();
}

it('acceptance check 9: a saved trip is listed with its cover, and its poster is in Photos', async () => {
  const app = await renderApp({ places: [STOP_PLACE], prepare: ({ startTrip }) => startTrip() });
  await app.drive(START, offsetFromStart(2));
  await pressButton("I'm going");
  await flushUpdates(DOUBLE_TAP_WINDOW_MS);
  await pressButton('End trip');
  await pressButton('End and review');
  await flushUpdates();

  typeText('Title', 'East coast, no plan');
  await pressButton('Choose cover');
  await save();
  await pressButton('Back');
  await pressButton('Records');

  expect(screen.getByRole('button', { name: /East coast, no plan.*1 stop/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Cover photo')).toHaveProp('source', [{ uri: PICKED_URI }]);
  const [capture] = app.services.posterCapture.captures;
  expect(app.services.photoLibrary.savedUris).toEqual([capture?.uri]);
});

describe('trip summary', () => {
  it('shows the distance', async () => {
    await renderEditor();
    expect(screen.getByLabelText('1.9 km')).toBeOnTheScreen();
  });

  it('opens a visited place', async () => {
    const app = await renderEditor({ hasStop: true });
    await pressButton(/Chuam Beach/);
    expect(app.getPathname()).toBe(`/place/${STOP_PLACE.placeId}`);
  });

  it('says when there were no visits', async () => {
    await renderEditor();
    expect(screen.getByText(/No stops this time/)).toBeOnTheScreen();
  });

  it('says when the trip barely moved', async () => {
    await renderEditor({ distanceKm: 0 });
    expect(screen.getByText(/This trip barely moved/)).toBeOnTheScreen();
  });

  it('shows NotFound for an unknown id', async () => {
    await renderApp({ url: '/records/unknown/edit' });
    expect(screen.getByText('This road ends here')).toBeOnTheScreen();
  });
});

describe('title and notes', () => {
  it("proposes a title in the user's language", async () => {
    await renderEditor({}, { settings: { language: 'ko' } });
    expect(screen.getByLabelText('제목')).toHaveDisplayValue('수요일 오후의 7번 국도');
  });

  it('saves the default title in place of a blank one', async () => {
    const app = await renderEditor();
    typeText('Title', '  ');
    await save();
    expect(app.getJournal()?.title).toBe(DEFAULT_TITLE);
  });

  it('saves a title of 60 emoji whole', async () => {
    const app = await renderEditor();
    const title = '👨‍👩‍👧'.repeat(60);
    typeText('Title', title);
    await save();
    expect(app.getJournal()?.title).toBe(title);
  });

  it('keeps pasted text beyond the limit, and says how much to remove', async () => {
    await renderEditor();
    const notes = '길'.repeat(2005);
    typeText('Notes', notes);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
    expect(screen.getByText('Too long by 5. Shorten it to save.')).toBeOnTheScreen();
  });

  it('disables Save while the title is too long', async () => {
    await renderEditor();
    typeText('Title', 'a'.repeat(61));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('cover', () => {
  const draft = { coverSourceUri: 'file:///cache/old.jpg' };

  it('replaces the stored cover', async () => {
    const app = await renderEditor({ draft });
    await pressButton('Change cover');
    await save();
    expect(app.services.files.getUri(app.getJournal()?.coverUri ?? '')).toBe(PICKED_URI);
  });

  it('removes the stored cover', async () => {
    const app = await renderEditor({ draft });
    await pressButton('Remove cover');
    await save();
    expect(app.getJournal()?.coverUri).toBeNull();
  });

  it('keeps the stored cover when the picker is cancelled', async () => {
    const app = await renderEditor({ draft });
    app.services.photoLibrary.pickResult = null;
    await pressButton('Change cover');
    await save();
    expect(app.services.files.getUri(app.getJournal()?.coverUri ?? '')).toBe(draft.coverSourceUri);
  });

  it('disables Save while the picked photo is being resized', async () => {
    const app = await renderEditor();
    jest.spyOn(app.services.photoLibrary, 'pickPhoto').mockReturnValue(new Promise(() => {}));
    await pressButton('Choose cover');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('reports a photo that cannot be opened', async () => {
    const app = await renderEditor();
    app.services.photoLibrary.pickResult = new Error('Injected picker failure');
    await pressButton('Choose cover');
    expect(screen.getByText(/Couldn't open that photo/)).toBeOnTheScreen();
  });

  it('opens the picker once the permission prompt is granted', async () => {
    await renderEditor({}, { permissions: { photoLibrary: 'undetermined' } });
    await pressButton('Choose cover');
    expect(screen.getByLabelText('Cover photo')).toBeOnTheScreen();
  });

  it('disables picking, with an explanation, once the permission prompt is denied', async () => {
    const app = await renderEditor({}, { permissions: { photoLibrary: 'undetermined' } });
    app.services.permissions.answers.photoLibrary = 'denied';
    await pressButton('Choose cover');
    expect(screen.getByRole('button', { name: 'Choose cover' })).toBeDisabled();
    expect(screen.getByText('Allow access to Photos to choose a cover.')).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const app = await renderEditor({}, { permissions: { photoLibrary: 'denied' } });
    await pressButton('Open settings');
    expect(app.services.permissions.openedSettings).toEqual(['app']);
  });
});

describe('saving', () => {
  it('keeps the poster with the record', async () => {
    const app = await renderEditor();
    await save();
    const posterUri = app.services.files.getUri(app.getJournal()?.posterUri ?? '');
    expect(posterUri).toBe(app.services.posterCapture.captures[0]?.uri);
  });

  it('adds nothing to Photos on a later edit', async () => {
    const app = await renderEditor({ draft: {} });
    await save();
    expect(screen.getByText('Record saved')).toBeOnTheScreen();
    expect(app.services.photoLibrary.savedUris).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const app = await renderEditor();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await save();
    expect(app.services.photoLibrary.savedUris).toHaveLength(1);
  });

  it('keeps the text in the editor and reports a failed write', async () => {
    const app = await renderEditor();
    typeText('Notes', 'Fog on the pass');
    app.services.keyValueStore.failWritesFrom();
    await pressButton('Save');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fog on the pass');
  });

  it('still adds the poster to Photos when the first save succeeds on a retry', async () => {
    const app = await renderEditor();
    app.services.keyValueStore.failWritesFrom();
    await pressButton('Save');
    app.services.keyValueStore.clearFailure();
    await save();
    expect(app.services.photoLibrary.savedUris).toHaveLength(1);
  });

  it('saves the text and reports a failed capture', async () => {
    const app = await renderEditor();
    app.services.posterCapture.isFailing = true;
    typeText('Notes', 'Fog on the pass');
    await save();
    expect(app.getJournal()?.notes).toBe('Fog on the pass');
    expect(screen.getByText(/its poster couldn't be made/)).toBeOnTheScreen();
  });

  it('opens the record when the capture times out', async () => {
    const app = await renderEditor();
    await pressButton('Save');
    await flushUpdates(20_000);
    expect(app.getPathname()).toBe(`/records/${app.tripId}`);
  });

  it('saves the record when Photos refuses the poster', async () => {
    const app = await renderEditor();
    app.services.photoLibrary.saveResult = 'denied';
    await save();
    expect(app.getPathname()).toBe(`/records/${app.tripId}`);
    expect(screen.getByText(/Record saved.*allow access in Settings/)).toBeOnTheScreen();
  });

  it('exports the poster with the title being typed', async () => {
    await renderEditor();
    typeText('Title', 'Not saved yet');
    await pressButton('Export poster');
    expect(
      screen.getByLabelText(/^Poster: Not saved yet/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('back stack after saving', () => {
  it('returns to the list from a trip that the list opened', async () => {
    const app = await renderWithTrip(() => '/records');
    await pressButton(/Not saved yet/);
    await save();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/records');
  });

  it('holds one detail screen when the detail opened the editor', async () => {
    const app = await renderWithTrip(() => '/records', { draft: {} });
    await pressButton(/East coast/);
    await pressButton('Edit');
    typeText('Title', 'Renamed');
    await save();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/records');
  });
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    const app = await renderEditor();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('asks before a system back action discards a change', async () => {
    await renderEditor();
    typeText('Notes', 'Fog on the pass');
    act(() => router.back());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text on Keep editing', async () => {
    await renderEditor();
    typeText('Notes', 'Fog on the pass');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fog on the pass');
  });

  it('leaves on Discard changes', async () => {
    const app = await renderEditor();
    typeText('Notes', 'Fog on the pass');
    await pressButton('Back');
    await pressButton('Discard changes');
    expect(app.getPathname()).toBe('/');
  });
});

describe('deleting', () => {
  it('closes the editor without asking about its changes', async () => {
    const app = await renderEditor();
    typeText('Notes', 'Fog on the pass');
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(app.getPathname()).toBe('/');
  });

  it('also closes the detail screen beneath the editor', async () => {
    const app = await renderWithTrip(() => '/records', { draft: {} });
    await pressButton(/East coast/);
    await pressButton('Edit');
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(app.getPathname()).toBe('/records');
  });

  it('keeps the text in the editor and reports a failed write', async () => {
    const app = await renderEditor();
    typeText('Notes', 'Fog on the pass');
    app.services.keyValueStore.failWritesFrom();
    await pressButton('Delete trip');
    await pressButton('Delete');
    expect(screen.getByText("Couldn't delete the trip. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fog on the pass');
  });
});
