import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let downloadFile;
let shareFile;

beforeEach(async () => {
  const environment = new TestEnvironment();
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
