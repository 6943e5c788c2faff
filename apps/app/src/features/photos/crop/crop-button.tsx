import { PHOTO_IMAGE_FIELDS, type Photo } from '@craftsman/domain/records/photo';
import { pickFields } from '@craftsman/domain/records/pick-fields';
import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';
import { useFileUri } from '../../../data/files/use-file-uri';
import { cropPhoto } from '../../../data/photos/import-photo';
import { updatePhoto } from '../../../data/photos/photos';
import type { Store } from '../../../data/store/store';
import { Button } from '../../../ui/button';
import { useLocalization } from '../../../ui/localization';
import { useToast } from '../../../ui/overlays/toast';
import { useCommand } from '../../common/use-command';
import { useCropper } from './use-cropper';

export function CropButton({ photo }: { photo: Photo }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const imageUri = useFileUri(photo.fileId);
  const { requestCrop, cropperElement } = useCropper();

  async function cropWithUndo(store: Store, uri: string): Promise<void> {
    const selection = await requestCrop(uri, photo);
    if (!selection) return;
    await cropPhoto(store, photo, uri, selection);
    showToast({
      message: t('common.saved'),
      action: {
        label: t('common.undo'),
        onPress: () => runCommand(updatePhoto, photo.id, pickFields(photo, PHOTO_IMAGE_FIELDS)),
      },
    });
  }

  return (
    <>
      <Button
        icon={Crop}
        label={t('photos.crop')}
        disabled={!imageUri}
        onPress={() => imageUri && runCommand(cropWithUndo, imageUri)}
      />
      {cropperElement}
    </>
  );
}
