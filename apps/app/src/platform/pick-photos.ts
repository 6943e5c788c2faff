import { createProblem, ProblemError, type Problem } from '@craftsman/domain/result';
import { File, Paths } from 'expo-file-system';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import { createPickedFile } from './pick-files';
import type { PickedFile } from './picked-file';

/** The picker's default is 5, and Android's photo picker rejects more than 100. */
const MAX_SELECTION_COUNT = 100;
const PHOTO_OPTIONS = { mediaType: 'photo', includeExif: true } as const;

const PROBLEMS_BY_ERROR_CODE: Partial<Record<PickerErrorCode, Problem>> = {
  E_NO_CAMERA_PERMISSION: createProblem('cameraDenied'),
  E_NO_LIBRARY_PERMISSION: createProblem('galleryDenied'),
  E_CAMERA_IS_NOT_AVAILABLE: createProblem('cameraUnavailable'),
  E_CANNOT_LAUNCH_CAMERA: createProblem('cameraUnavailable'),
  E_FAILED_TO_OPEN_CAMERA: createProblem('cameraUnavailable'),
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: createProblem('cameraUnavailable'),
  E_NO_IMAGE_DATA_FOUND: createProblem('unreadableSelection'),
};

/** Resolves to `null` if the user cancels, and rejects with a problem for a known error code. */
export async function awaitPicker<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    const { code } = error as { code: PickerErrorCode };
    if (code === 'E_PICKER_CANCELLED') return null;
    const problem = PROBLEMS_BY_ERROR_CODE[code];
    throw problem ? new ProblemError(problem) : error;
  }
}

/** The picker returns a path on iOS and a URI on Android. */
function convertToUri(path: string): string {
  return path.startsWith('/') ? `file://${path}` : path;
}

function convertToPickedFile({ path, filename, exif }: Image): PickedFile {
  return {
    ...createPickedFile(convertToUri(path), filename ?? 'photo.jpg'),
    // iOS nests the tags by directory. Android lists a subset that lacks DateTimeOriginal.
    exifDateTime: exif?.['{Exif}']?.DateTimeOriginal ?? exif?.DateTimeDigitized ?? undefined,
  };
}

/** Resolves to an empty array if the user cancels. */
export async function pickFromCamera(): Promise<PickedFile[]> {
  const image = await awaitPicker(ImagePicker.openCamera(PHOTO_OPTIONS));
  if (!image) return [];
  // Android stores the original in a directory that the system never clears.
  const original = new File(convertToUri(image.path));
  await original.move(Paths.cache);
  return [convertToPickedFile({ ...image, path: original.uri })];
}

/** Resolves to an empty array if the user cancels. */
export async function pickFromGallery(multiple: boolean): Promise<PickedFile[]> {
  const selection = await awaitPicker<Image | Image[]>(
    ImagePicker.openPicker({ ...PHOTO_OPTIONS, multiple, maxFiles: MAX_SELECTION_COUNT }),
  );
  return [selection ?? []].flat().map(convertToPickedFile);
}
