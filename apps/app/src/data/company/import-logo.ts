import type { PickedFile } from '../../platform/picked-file';
import { saveFile } from '../files/file-content';
import { importImage } from '../files/import-image';
import type { Store } from '../store/store';

/** 800 pixels give more than 300 dpi at the logo's largest printed width. */
const LOGO_ENCODING = { maxSize: 800, mime: 'image/png' } as const;

/** Returns the id of the stored logo file. */
export async function importLogo(store: Store, file: PickedFile): Promise<string> {
  const { bytes } = await importImage(file, LOGO_ENCODING);
  const logo = await saveFile(store, {
    purpose: 'logo',
    projectId: null,
    name: 'logo.png',
    mime: LOGO_ENCODING.mime,
    bytes,
  });
  return logo.id;
}
