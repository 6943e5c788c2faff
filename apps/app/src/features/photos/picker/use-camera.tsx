import { pickFromCamera } from '../../../platform/pick-photos';
import type { Camera } from './camera';

export function useCamera(): Camera {
  return { capturePhoto: pickFromCamera, viewfinder: null };
}
