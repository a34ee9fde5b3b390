import { screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '@/testing/deferred';
import { buildErrorResponse } from '@/testing/fake-api';
import { mockPhotoSelection } from '@/testing/memories';
import {
  addOwnAnswer,
  addPartnerAnswer,
  addSeenReveal,
  emitServerEvent,
  renderTogetherTab,
  revealAnswer,
} from '@/testing/questions';
import { fillField, findButton, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

async function addPhoto() {
  mockPhotoSelection(environment, 1);
  await pressButton('Add a photo');
  await findButton('Remove photo 1');
}

function expectStoredAnswer(expectedFields) {
  return waitFor(() =>
    expect(environment.api.listRecords('answers')).toMatchObject([expectedFields]),
  );
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test('a photo is an answer without any text', async () => {
  await renderTogetherTab(environment);
  await addPhoto();

  await pressButton('Send answer');

  await expectStoredAnswer({ text: null, photoKey: expect.any(String) });
});

test('an answer cannot be sent while its photo is being converted', async () => {
  await renderTogetherTab(environment);
  await fillField('Your answer', 'The ferry');
  mockPhotoSelection(environment, 1).convertToJpeg.mockReturnValue(createDeferred().promise);

  await pressButton('Add a photo');

  expect(await findButton('Send answer')).toBeDisabled();
});

test('a chosen photo survives a restart', async () => {
  await renderTogetherTab(environment);
  await addPhoto();

  await restartApp(environment);
  await openTab('Together');

  expect(await screen.findByTestId('local-image')).toBeOnTheScreen();
});

test('removing a chosen photo deletes its file', async () => {
  const deleteFile = jest.spyOn(environment.adapters.fileStore, 'deleteFile');
  await renderTogetherTab(environment);
  await addPhoto();

  await pressButton('Remove photo 1');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/)));
});

test('an edit removes the photo and keeps the text', async () => {
  addOwnAnswer(environment, { photoKey: 'photo-key' });
  await renderTogetherTab(environment);
  await pressButton('Edit');
  await pressButton('Remove photo 1');

  await pressButton('Save changes');

  await expectStoredAnswer({ text: 'The ferry', photoKey: null });
});

test("the reveal shows the partner's photo", async () => {
  const { partnerAnswer } = addSeenReveal(environment);
  addPartnerAnswer(environment, { ...partnerAnswer, text: null, photoKey: 'photo-key' });

  await renderTogetherTab(environment);

  expect(await findButton('View photo')).toBeOnTheScreen();
});

describe('withdrawing an answer with a photo', () => {
  beforeEach(async () => {
    addOwnAnswer(environment, { photoKey: 'photo-key' });
    await renderTogetherTab(environment);
    await pressButton('Edit');
  });

  test('keeps a copy of the photo for the next answer', async () => {
    await pressButton('Withdraw answer');
    await pressButton('Withdraw');

    await pressButton('Send answer');

    await expectStoredAnswer({ photoKey: expect.stringMatching(/^[\da-f-]{36}$/) });
  });

  test('warns if the photo cannot be downloaded', async () => {
    environment.adapters.fileStore.downloadFile.mockRejectedValue(new Error('No connection'));

    await pressButton('Withdraw answer');

    expect(await screen.findByText(/^Its photo couldn't be saved/)).toBeOnTheScreen();
  });
});

describe('when the partner answers while a photo is being added', () => {
  let ownAnswer;

  beforeEach(async () => {
    ownAnswer = addOwnAnswer(environment);
    await renderTogetherTab(environment);
    await pressButton('Edit');
    await addPhoto();
    revealAnswer(environment, ownAnswer);
  });

  test('the unsaved photo stays on screen', async () => {
    await emitServerEvent(environment);

    await screen.findByText('Ben answered before this edit was saved.');
    expect(await screen.findByTestId('local-image')).toBeOnTheScreen();
  });

  test('a refused photo stays after its text is sent as a reply', async () => {
    environment.api.setHandler(`PATCH /couples/couple-id/answers/${ownAnswer.id}`, () =>
      buildErrorResponse(409, 'answer_locked'),
    );
    await fillField('Your answer', 'The last ferry');
    await pressButton('Save changes');

    await pressButton('Send as a reply');

    await waitFor(() => expect(screen.queryByText('Send as a reply')).toBeNull());
    expect(await screen.findByTestId('local-image')).toBeOnTheScreen();
  });
});
