import { Directory, File } from 'expo-file-system';

import { saveFile } from './save-file';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
  Paths: jest.requireActual('node:path').posix,
}));

const FILE_URI = 'file:///cache/export.zip';

let file;
let savedNames;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 30, 5) });
  savedNames = [];
  file = {
    name: 'export.zip',
    rename: (name) => (file.name = name),
    copy: jest.fn(async () => savedNames.push(file.name)),
  };
  jest.mocked(File).mockReturnValue(file);
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue({});
});

afterEach(() => jest.useRealTimers());

test("the copy's name has the time, so that it differs from an earlier one", async () => {
  await saveFile(FILE_URI);

  expect(savedNames).toEqual(['export-143005.zip']);
});

test('a failed copy leaves the source under its own name for another attempt', async () => {
  file.copy.mockRejectedValue(new Error('No space left on device'));

  await expect(saveFile(FILE_URI)).rejects.toThrow('No space');

  expect(file.name).toBe('export.zip');
});

test('cancelling the picker is not an error', async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

  expect(await saveFile(FILE_URI)).toBe(false);
});
