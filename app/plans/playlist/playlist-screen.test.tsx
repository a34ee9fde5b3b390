import { fireEvent, screen } from '@testing-library/react-native';

import { readUnsentTexts } from '@/services/session/unsent-work';
import { BEN, SCOPE } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

async function renderPlaylist(link: string | null = null, note: string | null = null) {
  const song = { id: 'song-id', title: 'Arabesque', artist: 'Debussy', note, link };
  environment.api.addRecord('songs', song, BEN);
  await renderSegment(environment, 'Plans', 'Vision');
  await pressButton('Our playlist');
}

test('a song shows who added it', async () => {
  await renderPlaylist();

  expect(await screen.findByText('Added by Ben')).toBeOnTheScreen();
});

test('a link without a scheme opens as HTTPS', async () => {
  await renderPlaylist('example.com/t/1');

  await fireEvent.press(await screen.findByRole('link'));

  expect(environment.adapters.system.openUrl).toHaveBeenCalledWith('https://example.com/t/1');
});

test('a link that the phone cannot open shows a message', async () => {
  environment.adapters.system.openUrl.mockRejectedValue(new Error('No handler for the URL'));
  await renderPlaylist('example.com/t/1');

  await fireEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText("Couldn't open that link.")).toBeOnTheScreen();
});

test('a script URL is plain text', async () => {
  await renderPlaylist('javascript:alert(1)');

  await screen.findByText('javascript:alert(1)');
  expect(screen.queryByRole('link')).toBeNull();
});

test("editing the partner's song sends only the changed field", async () => {
  await renderPlaylist();
  await pressButton(/Arabesque/);
  await fillField('Why it matters', 'Our first dance');

  await pressButton('Save');

  await screen.findByText('Our first dance');
  expect(environment.api.listRequestBodies('PATCH /couples/couple-id/songs/song-id')).toEqual([
    { note: 'Our first dance', expectedValues: { note: null } },
  ]);
});

test("the unsent text of an open editor leaves out the partner's note", async () => {
  await renderPlaylist(null, 'Our first dance.');
  await pressButton(/Arabesque/);

  await fillField('Why it matters', 'Our first dance. It rained.');

  expect(await readUnsentTexts(environment.adapters.keyValueStore, SCOPE)).toEqual(['It rained.']);
});
