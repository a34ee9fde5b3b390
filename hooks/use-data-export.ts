import { downloadFile } from '@/services/api/download-file';

import { useAccount } from './use-account';
import { type FileExport, useFileExport } from './use-file-export';
import { useToday } from './use-now';
import { useAdapters } from './use-services';

const EXPORT_FORMATS = {
  json: { path: '/export', mimeType: 'application/json' },
  zip: { path: '/export/archive', mimeType: 'application/zip' },
};

type ExportFormat = keyof typeof EXPORT_FORMATS;

export function useDataExport(): FileExport<[format: ExportFormat]> {
  const { api } = useAccount();
  const { fileStore } = useAdapters();
  const today = useToday();

  return useFileExport(async (task, format: ExportFormat) => {
    const { path, mimeType } = EXPORT_FORMATS[format];
    const uri = await downloadFile(api, fileStore, {
      ...task,
      url: api.serverUrl + path,
      fileName: `twinleaf-${today}.${format}`,
    });
    return { uri, mimeType };
  });
}
