import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '@/testing/deferred';
import { buildErrorResponse } from '@/testing/fake-api';
import { NOW, TODAY } from '@/testing/fixtures';
import {
  addPhotos,
  CREATE_MEMORY,
  MEMORY,
  openMemories,
  waitForRequestBody,
} from '@/testing/memories';
import { addRevealedAnswers } from '@/testing/our-year';
import { addOwnAnswer } from '@/testing/questions';
import { findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let api;
let createPdf;
let downloadFile;
let shareFile;

function startBook() {
  return openMemories(environment, /^Our year/, 'Save as a book');
}

async function waitForHtml() {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return createPdf.mock.lastCall[0].html;
}

async function saveBook() {
  await startBook();
  return waitForHtml();
}

/** Leaves the phone synced and offline, with `mutation` in its outbox. */
async function queueOffline(mutation) {
  const { outbox, services } = await environment.startCoupleSession();
  environment.network.setOnline(false);
  await outbox.enqueueMutation(mutation);
  await services.stopServices();
}

beforeEach(() => {
  environment = new TestEnvironment();
  api = environment.api;
  createPdf = jest
    .spyOn(environment.adapters.printer, 'createPdf')
    .mockResolvedValue('file:///book.pdf');
  downloadFile = environment.adapters.fileStore.downloadFile;
  shareFile = environment.adapters.sharing.shareFile;
  api.addRecord('memories', { ...MEMORY, photoKeys: ['photo-key'] });
});

test('the book goes to the share sheet as a PDF', async () => {
  await saveBook();

  expect(shareFile).toHaveBeenCalledWith('file:///book.pdf', 'application/pdf');
});

test('a phone whose share sheet cannot save offers a folder', async () => {
  environment.adapters.sharing.saveFile = jest.fn(async () => true);
  await startBook();

  await pressButton('Save to a folder');

  expect(environment.adapters.sharing.saveFile).toHaveBeenCalledWith('file:///book.pdf');
});

test('a photo that is sent but not yet synced is fetched by its server key', async () => {
  await openMemories(environment, 'New memory');
  await addPhotos(environment, 1);
  api.setHandler('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));
  await pressButton('Save');
  const { photoKeys } = await waitForRequestBody(environment, CREATE_MEMORY);

  await pressButton(/^Our year/);
  await pressButton('Save as a book');
  await waitForHtml();

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining(`/media/${photoKeys[0]}?`) }),
  );
});

test('a revealed question has both answers', async () => {
  addRevealedAnswers(environment);

  expect(await saveBook()).toMatch(/Question of 2027-01-08.*Ann.*The ferry.*Ben.*The candle/s);
});

test('a choice answer shows the chosen option', async () => {
  const { id } = api.addRecord('customQuestions', {
    text: 'Which?',
    questionDate: TODAY,
    choices: ['Tea', 'Coffee'],
  });
  addRevealedAnswers(environment, { questionId: id }, { text: null, choiceIndex: 0 });

  expect(await saveBook()).toContain('>Tea<');
});

test("users' text stays text", async () => {
  const text = '"><script>alert(1)</script>';
  api.partner = { ...api.partner, displayName: text };
  api.addRecord('memories', { ...MEMORY, title: text, note: text, placeName: text });
  api.addRecord('songs', { title: text, artist: text, note: text, link: null });
  addRevealedAnswers(environment, {}, { text });

  const html = await saveBook();

  expect(html).not.toContain('<script>');
  expect(html).toContain('&lt;script&gt;');
});

test('what only one partner can see is left out', async () => {
  addOwnAnswer(environment, { text: 'Secret answer' });
  api.addRecord('reflections', {
    promptText: 'A prompt?',
    text: 'Secret reflection',
    shared: false,
  });
  api.addRecord('giftIdeas', { title: 'Secret gift' });
  api.addRecord('memories', {
    ...MEMORY,
    title: 'Secret capsule',
    isCapsule: true,
    opensAt: '2028-01-01T09:00:00Z',
  });

  const html = await saveBook();

  expect(html).toContain(MEMORY.title);
  expect(html).not.toContain('Secret');
});

test.each([
  ['create', 'new-id', ['Sent text']],
  ['update', 'sent-id', ['Sent text']],
  ['delete', 'sent-id', null],
])('with an unsent %s of %s, the book has %j', async (operation, recordId, expectedTexts) => {
  const baseRecord = api.addRecord('gratitudes', {
    id: 'sent-id',
    text: 'Sent text',
    createdAt: NOW,
  });
  await queueOffline({
    target: 'gratitudes',
    operation,
    recordId,
    baseRecord,
    fields: { text: 'Unsent text' },
  });

  expect((await saveBook()).match(/(Sent|Unsent) text/g)).toEqual(expectedTexts);
});

test('no book is made without its photos unless the user agrees', async () => {
  downloadFile.mockRejectedValue(new Error('Connection lost'));

  await startBook();

  expect(await screen.findByText("Couldn't fetch 1 photo")).toBeOnTheScreen();
  expect(createPdf).not.toHaveBeenCalled();
});

test('a book without its photos says so', async () => {
  addRevealedAnswers(environment, {}, { text: null, photoKey: 'answer-key' });
  downloadFile.mockRejectedValue(new Error('Connection lost'));
  await startBook();

  await pressButton('Save without them');

  expect(await waitForHtml()).toMatch(/A photo that isn.*2 photos from this year aren/s);
});

test('a cancelled book is not shared', async () => {
  const pdf = createDeferred();
  createPdf.mockReturnValue(pdf.promise);
  await startBook();

  await pressButton('Cancel');
  await act(async () => pdf.resolve('file:///book.pdf'));

  await findButton('Save as a book');
  expect(shareFile).not.toHaveBeenCalled();
});

test('a failure to print is reported', async () => {
  createPdf.mockRejectedValue(new Error('No space left on device'));

  await startBook();

  expect(await screen.findByText(/^Couldn't make your book/)).toBeOnTheScreen();
});
