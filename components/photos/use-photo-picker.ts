import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFieldTask } from '@/hooks/use-field-tasks';
import { useAdapters } from '@/hooks/use-services';
import {
  type ConversionProgress,
  type ConvertedPhoto,
  convertPickedFiles,
  type PhotoRejection,
  type PhotoSource,
} from '@/services/platform/photo-picker';

interface PhotoPickerOptions {
  maxCount: number;
  /** How many of `maxCount` photos can still be added. */
  remainingCount: number;
  /** Receives at least one temporary file, and must move or delete each. */
  onPicked: (photos: ConvertedPhoto[]) => Promise<void>;
}

export interface PhotoPickerState {
  /** Inside an `EditorSheet`, Save waits until `onPicked` has finished. */
  pickPhotos: (source: PhotoSource) => void;
  isPending: boolean;
  /** Null unless picked files are being converted. */
  progress: ConversionProgress | null;
  deniedSource: PhotoSource | null;
  /** One line for each file that the last selection left out. */
  errorMessage: string | undefined;
  clearRejections: () => void;
}

function describeRejection({ fileName, reason }: PhotoRejection, limitMessage: string): string {
  switch (reason) {
    case 'too_many':
      return limitMessage;
    case 'too_many_pixels':
      return fileName
        ? t`${fileName} is over the limit of 64 megapixels.`
        : t`That photo is over the limit of 64 megapixels.`;
    case 'unreadable':
      return fileName
        ? t`${fileName} is damaged, or isn't a picture we can open.`
        : t`That photo is damaged, or isn't a picture we can open.`;
  }
}

/** Returns one line for each rejection, without repeats. `limitMessage` describes `too_many`. */
export function describeRejections(rejections: PhotoRejection[], limitMessage: string): string {
  const messages = new Set(
    rejections.map((rejection) => describeRejection(rejection, limitMessage)),
  );
  return [...messages].join('\n');
}

export function usePhotoPicker({
  maxCount,
  remainingCount,
  onPicked,
}: PhotoPickerOptions): PhotoPickerState {
  const adapters = useAdapters();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [rejections, setRejections] = useState<PhotoRejection[]>([]);
  const [progress, setProgress] = useState<ConversionProgress | null>(null);

  const pickTask = useFieldTask(async (source: PhotoSource) => {
    Keyboard.dismiss();
    setRejections([]);
    setDeniedSource(null);
    setProgress(null);
    const files = await adapters.photoPicker.pickFiles(source, remainingCount);
    if (files === 'denied') {
      setDeniedSource(source);
      return false;
    }
    const selection = await convertPickedFiles(adapters, files, remainingCount, setProgress);
    setRejections(selection.rejections);
    if (selection.photos.length > 0) await onPicked(selection.photos);
    return selection.rejections.length === 0;
  });

  function pickPhotos(source: PhotoSource): void {
    if (remainingCount > 0) pickTask.startTask(source);
    else setRejections([{ fileName: null, reason: 'too_many' }]);
  }

  const limitMessage = plural(maxCount, {
    one: "There's room for # photo. Remove one to add another.",
    other: "There's room for # photos. Remove one to add another.",
  });
  return {
    pickPhotos,
    isPending: pickTask.isPending,
    progress: pickTask.isPending ? progress : null,
    deniedSource,
    errorMessage:
      pickTask.errorMessage ?? (describeRejections(rejections, limitMessage) || undefined),
    clearRejections: () => setRejections([]),
  };
}
