import CameraIcon from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { pickFromCamera } from '../../../platform/pick-photos';
import type { PickedFile } from '../../../platform/picked-file';
import { captureFrame, closeWebcam, hasCameraApp, openWebcam } from '../../../platform/webcam.web';
import { Button } from '../../../ui/button';
import { useLocalization } from '../../../ui/localization';
import { Sheet } from '../../../ui/overlays/sheet';
import { RADIUS } from '../../../ui/theme';
import type { Camera } from './camera';

interface WebcamSession {
  stream: MediaStream;
  onFinish: (files: PickedFile[]) => void;
}

function WebcamSheet({ stream, onFinish }: WebcamSession): ReactNode {
  const { t } = useLocalization();
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFrame, setHasFrame] = useState(false);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
    return () => closeWebcam(stream);
  }, [stream]);

  async function takePhoto(): Promise<void> {
    if (videoRef.current) onFinish([await captureFrame(videoRef.current)]);
  }

  return (
    <Sheet
      title={t('picker.camera')}
      onClose={() => onFinish([])}
      footer={
        <Button
          variant="primary"
          icon={CameraIcon}
          label={t('picker.takePhoto')}
          disabled={!hasFrame}
          onPress={takePhoto}
        />
      }
    >
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        onLoadedData={() => setHasFrame(true)}
        style={{ width: '100%', borderRadius: RADIUS.card }}
      />
    </Sheet>
  );
}

export function useCamera(): Camera {
  const [session, setSession] = useState<WebcamSession>();

  async function capturePhoto(): Promise<PickedFile[]> {
    if (hasCameraApp()) return pickFromCamera();
    const stream = await openWebcam();
    const files = await new Promise<PickedFile[]>((onFinish) => setSession({ stream, onFinish }));
    setSession(undefined);
    return files;
  }

  return { capturePhoto, viewfinder: session && <WebcamSheet {...session} /> };
}
