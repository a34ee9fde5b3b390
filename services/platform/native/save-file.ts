import { Directory, File, Paths } from 'expo-file-system';
import moment from 'moment';

/** Resolves to null if the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export async function saveFile(fileUri: string): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  // A copy takes its source's name and fails if that name exists, as after an earlier save that day.
  const { base, name, ext } = Paths.parse(fileUri);
  const file = new File(fileUri);
  file.rename(`${name}${moment().format('-HHmmss')}${ext}`);
  try {
    await file.copy(directory);
  } finally {
    file.rename(base);
  }
  return true;
}
