import type { Photo } from '@craftsman/domain/records/photo';
import { importPhoto } from '../../data/photos/import-photo';
import { DropZone } from '../../ui/drop-zone';
import { useBatchImport } from '../common/use-batch-import';
import { usePhotoPicker, type PhotoPicker } from './picker/use-photo-picker';

/** A photo picker that adds what is taken, chosen or dropped to a project. */
export function usePhotoImport(projectId: string, onImport?: (photo: Photo) => void): PhotoPicker {
  const { importFiles, statusElement } = useBatchImport(async (store, file) => {
    const photo = await importPhoto(store, projectId, file);
    onImport?.(photo);
  });
  const picker = usePhotoPicker(importFiles, { multiple: true });
  return {
    ...picker,
    pickerElement: (
      <>
        {picker.pickerElement}
        <DropZone onDrop={importFiles} />
        {statusElement}
      </>
    ),
  };
}
