import type { Rectangle, Size } from '@craftsman/domain/photos/geometry';
import ImagePicker from 'react-native-image-crop-picker';
import { awaitPicker } from './pick-photos';

interface CropperTexts {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
}

/**
 * Opens the phone's cropper, and resolves to the selection in pixels, or to `null` if the user
 * cancels. The cropper's output file is not used, since it is scaled back up to `size`.
 */
export async function selectCrop(
  imageUri: string,
  size: Size,
  texts: CropperTexts,
): Promise<Rectangle | null> {
  const result = await awaitPicker(
    ImagePicker.openCropper({
      mediaType: 'photo',
      path: imageUri,
      width: size.width,
      height: size.height,
      freeStyleCropEnabled: true,
      // `cropRect` does not describe a rotation, so both platforms' rotation controls are hidden.
      cropperRotateButtonsHidden: true,
      hideBottomControls: true,
      cropperToolbarTitle: texts.title,
      cropperChooseText: texts.confirmLabel,
      cropperCancelText: texts.cancelLabel,
    }),
  );
  return result?.cropRect ?? null;
}
