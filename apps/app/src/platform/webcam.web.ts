import { createProblem, ProblemError } from '@craftsman/domain/result';
import { createPickedFile } from './pick-files.web';
import type { PickedFile } from './picked-file';

/** The browser chooses the camera mode that is closest to this width. */
const IDEAL_WIDTH = 2560;

/** Browsers on phones and tablets open the camera app from a file input. Desktop browsers do not. */
export function hasCameraApp(): boolean {
  return window.matchMedia('(pointer: coarse)').matches;
}

export async function openWebcam(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: IDEAL_WIDTH },
    });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new ProblemError(
      isDenied ? createProblem('cameraDeniedInBrowser') : createProblem('cameraUnavailable'),
    );
  }
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export async function captureFrame(video: HTMLVideoElement): Promise<PickedFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return createPickedFile(new File([blob], 'photo.jpg', { type: blob.type }));
}
