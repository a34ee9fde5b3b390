import type { PhotoPicker } from '@/services/platform/photo-picker';

export class BrowserPhotoPicker implements PhotoPicker {
  pickPhotos(maxCount: number): Promise<string[]> {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: maxCount > 1,
    });
    input.click();
    return new Promise((resolve) => {
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
    });
  }
}
