import { NetworkError } from './errors';
import { UPLOAD_STALL_TIMEOUT_MS, uploadPhoto } from './upload-photo';

let uploadOptions;
let onError;

beforeEach(() => {
  jest.useFakeTimers();
  onError = jest.fn();
  const uploadFile = (options) => {
    uploadOptions = options;
    return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
  };
  uploadPhoto({}, { uploadFile }, { fileUri: 'file:///photo.jpg' }).catch(onError);
});

afterEach(() => jest.useRealTimers());

test('an upload without progress times out', async () => {
  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test('a slow upload continues while it makes progress', async () => {
  for (const progress of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
    uploadOptions.onProgress(progress);
  }

  expect(uploadOptions.signal.aborted).toBe(false);
});
