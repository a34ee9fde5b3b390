import { createDeferred } from '@/testing/deferred';
import { TestEnvironment } from '@/testing/test-environment';

import { countPhotos, updateGroup } from './photo-groups';
import { PhotoImporter } from './photo-importer';

const TODAY = '2027-01-08';

let environment;
let session;
let importer;
let convertToJpeg;

function buildFiles(fileCount) {
  return Array.from({ length: fileCount }, (_, index) => ({
    uri: `file:///cache/${index}.heic`,
    fileName: `${index}.heic`,
    pixelCount: 1,
    takenAt: '2024-09-14T23:50:00',
    location: { lat: 38.7057, lng: -9.1455 },
  }));
}

async function launchServices() {
  await session?.services.stopServices();
  session = await environment.startCoupleSession();
  importer = new PhotoImporter(environment.adapters, session);
}

function convertFiles(controller = new AbortController()) {
  return importer.convertPendingFiles(controller.signal);
}

async function importFiles(fileCount) {
  await importer.enqueueFiles(buildFiles(fileCount), TODAY);
  await convertFiles();
}

beforeEach(async () => {
  environment = new TestEnvironment();
  session = undefined;
  convertToJpeg = jest
    .spyOn(environment.adapters.photoPicker, 'convertToJpeg')
    .mockResolvedValue('file:///cache/converted.jpg');
  await launchServices();
});

test('one photo is decoded at a time, even by two conversions', async () => {
  const events = [];
  convertToJpeg.mockImplementation(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
    return 'file:///cache/converted.jpg';
  });
  await importer.enqueueFiles(buildFiles(2), TODAY);

  await Promise.all([convertFiles(), convertFiles()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a conversion resumes after a restart, with each photo once', async () => {
  const controller = new AbortController();
  convertToJpeg
    .mockResolvedValueOnce('file:///cache/first.jpg')
    .mockImplementationOnce(async () => {
      controller.abort();
      return 'file:///cache/second.jpg';
    });
  await importer.enqueueFiles(buildFiles(3), TODAY);
  await convertFiles(controller);

  await launchServices();
  await convertFiles();

  const [{ photoKeys }] = importer.getDraft().groups;
  expect(photoKeys).toHaveLength(3);
  expect(await session.photos.listStoredKeys()).toEqual(photoKeys);
});

test('a bad file is named, and the others are kept', async () => {
  convertToJpeg.mockRejectedValueOnce(new Error('Decoding failed'));

  await importFiles(3);

  const { groups, rejections } = importer.getDraft();
  expect(rejections).toEqual([{ fileName: '0.heic', reason: 'unreadable' }]);
  expect(countPhotos(groups)).toBe(2);
});

test('the limit of 200 photos holds across selections', async () => {
  await importer.enqueueFiles(buildFiles(199), TODAY);

  await importer.enqueueFiles(buildFiles(2), TODAY);

  expect(importer.getDraft().rejections).toEqual([{ fileName: '1.heic', reason: 'too_many' }]);
});

test('discarding deletes every file', async () => {
  await importFiles(2);
  await importer.enqueueFiles(buildFiles(2), TODAY);

  await importer.discardDraft();

  expect(await session.photos.listStoredKeys()).toEqual([]);
});

test('a conversion that ends after discarding adds nothing', async () => {
  const started = createDeferred();
  const result = createDeferred();
  convertToJpeg.mockImplementation(() => {
    started.resolve(undefined);
    return result.promise;
  });
  const conversion = importFiles(1);
  await started.promise;

  await importer.discardDraft();
  result.resolve('file:///cache/late.jpg');
  await conversion;

  expect(importer.getDraft().groups).toEqual([]);
});

test('repeating an interrupted submission queues each memory once', async () => {
  environment.network.setOnline(false);
  await importFiles(11);
  jest.spyOn(importer, 'discardDraft').mockResolvedValueOnce(undefined);
  await importer.submitGroups();

  await importer.submitGroups();

  expect(session.outbox.entries).toHaveLength(2);
});

test('a typed title counts as unsent text', async () => {
  await importFiles(1);

  await importer.updateDraft(({ groups }) => ({
    groups: updateGroup(groups, groups[0].id, { title: 'Lisbon' }),
  }));

  expect(session.drafts.listTexts()).toEqual(['Lisbon']);
});
