import { pickFiles } from './pick-files';
import type { PickedFile } from './picked-file';

export function pickFromCamera(): Promise<PickedFile[]> {
  return pickFiles({ mimeTypes: ['image/*'], usesCamera: true });
}

export function pickFromGallery(multiple: boolean): Promise<PickedFile[]> {
  return pickFiles({ mimeTypes: ['image/*'], multiple });
}
