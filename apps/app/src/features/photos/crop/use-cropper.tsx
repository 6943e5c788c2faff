import { selectCrop } from '../../../platform/select-crop';
import { useLocalization } from '../../../ui/localization';
import type { Cropper } from './cropper';

export function useCropper(): Cropper {
  const { t } = useLocalization();
  const texts = {
    title: t('photos.crop'),
    confirmLabel: t('common.done'),
    cancelLabel: t('common.cancel'),
  };
  return {
    requestCrop: (imageUri, size) => selectCrop(imageUri, size, texts),
    cropperElement: null,
  };
}
