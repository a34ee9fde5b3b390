import { act, screen, waitFor } from '@testing-library/react-native';

import { API_HEADERS } from '@/testing/fake-api';
import { openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let downloadFile;
let shareFile;

beforeEach(async () => {
  environment = new TestEnvironment();
  downloadFile = environment.adapters.fileStore.downloadFile;
  shareFile = environment.adapters.sharing.shareFile;
  await renderApp(environment);
  await openTab('Me');
  await pressButton('Export my data');
});

test.each([
  [/Export text only/, 'twinleaf-2027-01-08.json', 'application/json'],
  [/Export with photos/, 'twinleaf-2027-01-08.zip', 'application/zip'],
])('%s shares %s', async (buttonName, fileName, mimeType) => {
  await pressButton(buttonName);

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(`file:///cache/${fileName}`, mimeType),
  );
});

test('a failed download is reported', async () => {
  downloadFile.mockRejectedValueOnce(new Error('Connection lost'));

  await pressButton(/Export with photos/);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test("the server's failure is not blamed on the connection", async () => {
  downloadFile.mockResolvedValueOnce({
    status: 500,
    headers: API_HEADERS,
    body: '{"code":"internal_error"}',
  });

  await pressButton(/Export with photos/);

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

describe('during a download', () => {
  let downloadOptions;

  beforeEach(async () => {
    downloadFile.mockImplementationOnce((options) => {
      downloadOptions = options;
      return new Promise((_, reject) => options.signal.addEventListener('abort', reject));
    });
    await pressButton(/Export with photos/);
  });

  test('progress is shown', async () => {
    await act(() => downloadOptions.onProgress(0.42));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
  });

  test('cancelling shares nothing and shows no error', async () => {
    await pressButton('Cancel');

    await screen.findByText('Export with photos');
    expect(shareFile).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('leaving the screen cancels it', async () => {
    await pressButton('Back');

    await waitFor(() => expect(downloadOptions.signal.aborted).toBe(true));
  });
});

describe('on a phone that can save to a folder', () => {
  const FILE_URI = 'file:///cache/twinleaf-2027-01-08.zip';
  let saveFile;

  beforeEach(async () => {
    saveFile = jest.fn(async () => true);
    environment.adapters.sharing.saveFile = saveFile;
    await pressButton(/Export with photos/);
  });

  test('the export can be saved', async () => {
    await pressButton('Save to a folder');

    expect(await screen.findByText('Saved to your folder')).toBeOnTheScreen();
    expect(saveFile).toHaveBeenCalledWith(FILE_URI);
  });

  test('the export is shared only on request', async () => {
    await pressButton('Share');

    expect(shareFile.mock.calls).toEqual([[FILE_URI, 'application/zip']]);
  });

  test('cancelling the folder picker claims no save', async () => {
    saveFile.mockResolvedValue(false);

    await pressButton('Save to a folder');

    expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  });

  test('a failed save is reported', async () => {
    saveFile.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Save to a folder');

    expect(await screen.findByText(/^Couldn't save it there/)).toBeOnTheScreen();
  });
});
