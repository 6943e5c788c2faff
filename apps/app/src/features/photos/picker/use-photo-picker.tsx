import type { Problem } from '@craftsman/domain/result';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { listProblems } from '../../../data/store/list-problems';
import { pickFiles } from '../../../platform/pick-files';
import { pickFromGallery } from '../../../platform/pick-photos';
import type { PickedFile } from '../../../platform/picked-file';
import { Banner } from '../../../ui/banner';
import type { IconGlyph } from '../../../ui/icon';
import { useLocalization } from '../../../ui/localization';
import { useCamera } from './use-camera';

/** The problems that the phone's settings can resolve. A web page cannot open the browser's. */
const SETTINGS_PROBLEM_CODES = ['cameraDenied', 'galleryDenied'];

interface PickerAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

export interface PhotoPicker {
  cameraAction: PickerAction;
  galleryAction: PickerAction;
  /** Render it near the buttons: it explains a denied permission, and holds the viewfinder. */
  pickerElement: ReactNode;
}

export function usePhotoPicker(
  onPick: (files: PickedFile[]) => unknown,
  { multiple = false } = {},
): PhotoPicker {
  const { t, translateProblem } = useLocalization();
  const { capturePhoto, viewfinder } = useCamera();
  const [problem, setProblem] = useState<Problem>();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  async function runPicker(pickPhotos: () => Promise<PickedFile[]>): Promise<void> {
    setProblem(undefined);
    try {
      const files = await pickPhotos();
      if (files.length > 0) await onPick(files);
    } catch (error) {
      const [firstProblem] = listProblems(error);
      setProblem(firstProblem);
      if (firstProblem?.code === 'galleryDenied') setIsGalleryDenied(true);
    }
  }

  function choosePhotos(): Promise<PickedFile[]> {
    // The system's file picker needs no permission.
    return isGalleryDenied
      ? pickFiles({ mimeTypes: ['image/*'], multiple })
      : pickFromGallery(multiple);
  }

  function openSettings(): Promise<void> {
    setIsGalleryDenied(false);
    return Linking.openSettings();
  }

  const settingsAction = { label: t('picker.openSettings'), onPress: openSettings };
  return {
    cameraAction: {
      label: t('picker.camera'),
      icon: Camera,
      onPress: () => void runPicker(capturePhoto),
    },
    galleryAction: {
      label: t('picker.gallery'),
      icon: Images,
      onPress: () => void runPicker(choosePhotos),
    },
    pickerElement: (
      <>
        {problem && (
          <Banner
            tone="warning"
            message={translateProblem(problem)}
            action={SETTINGS_PROBLEM_CODES.includes(problem.code) ? settingsAction : undefined}
          />
        )}
        {viewfinder}
      </>
    ),
  };
}
