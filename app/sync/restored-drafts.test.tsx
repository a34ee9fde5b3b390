import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

const SONG = { id: 'song-id', title: 'Arabesque', artist: 'Debussy', note: 'Our song', link: null };

let environment;

async function openEditor() {
  await pressButton('Our playlist');
  await pressButton(/Arabesque/);
}

async function reopenAfterPartnerEdit(fields) {
  environment.api.addRecord('songs', { ...SONG, ...fields });
  await restartApp(environment);
  await openTab('Plans');
  await openEditor();
}

function waitForServerSong(fields) {
  return waitFor(() => expect(environment.api.listRecords('songs')).toMatchObject([fields]));
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.addRecord('songs', SONG);
  await renderSegment(environment, 'Plans', 'Vision');
  await openEditor();
  await fillField('Why it matters', 'Our first dance');
});

test("a restored draft conflicts with the partner's edit of the same field", async () => {
  await reopenAfterPartnerEdit({ note: 'The road trip' });

  await pressButton('Save');

  await pressButton('Review');
  expect(await screen.findAllByText(/^(Our first dance|The road trip)$/)).toHaveLength(2);
});

test('a draft that is continued and restored again expects its first value', async () => {
  await reopenAfterPartnerEdit({ note: 'The road trip' });
  await fillField('Why it matters', 'Our last dance');
  await reopenAfterPartnerEdit({ note: 'The road trip' });

  await pressButton('Save');

  await waitFor(() =>
    expect(
      environment.api.listRequestBodies('PATCH /couples/couple-id/songs/song-id'),
    ).toContainEqual({ note: 'Our last dance', expectedValues: { note: 'Our song' } }),
  );
});

test("a restored draft merges with the partner's edit of another field", async () => {
  await reopenAfterPartnerEdit({ artist: 'Claude Debussy' });

  await pressButton('Save');

  await waitForServerSong({ note: 'Our first dance', artist: 'Claude Debussy' });
});

test("the partner's value that the reopened editor shows can be replaced", async () => {
  await reopenAfterPartnerEdit({ artist: 'Claude Debussy' });

  await fillField('Artist', 'C. Debussy');
  await pressButton('Save');

  await waitForServerSong({ artist: 'C. Debussy' });
});

test('an edit after discarding the draft starts from the current record', async () => {
  await reopenAfterPartnerEdit({ note: 'The road trip' });
  await pressButton('Discard');
  await pressButton('Discard');

  await fillField('Why it matters', 'The long road trip');
  await pressButton('Save');

  await waitForServerSong({ note: 'The long road trip' });
});
