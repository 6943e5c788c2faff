import type { Rectangle, Size } from '@craftsman/domain/photos/geometry';
import { useState, type ReactNode } from 'react';
import { ReactCrop, convertToPixelCrop, type PercentCrop } from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { Sheet } from '../../../ui/overlays/sheet';
import { SPACING } from '../../../ui/theme';
import type { Cropper } from './cropper';

const INITIAL_CROP: PercentCrop = { unit: '%', x: 10, y: 10, width: 80, height: 80 };

interface CropRequest {
  imageUri: string;
  size: Size;
  onFinish: (selection: Rectangle | null) => void;
}

function CropSheet({ imageUri, size, onFinish }: CropRequest): ReactNode {
  const { t } = useLocalization();
  const [crop, setCrop] = useState(INITIAL_CROP);
  const handleLabel = t('photos.cropHandle');
  return (
    <Sheet
      title={t('photos.crop')}
      onClose={() => onFinish(null)}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          disabled={crop.width === 0 || crop.height === 0}
          onPress={() => onFinish(convertToPixelCrop(crop, size.width, size.height))}
        />
      }
    >
      <Column dir="ltr" align="center" style={{ padding: SPACING.md }}>
        <ReactCrop
          crop={crop}
          onChange={(pixelCrop, percentCrop) => setCrop(percentCrop)}
          ruleOfThirds
          style={{ maxHeight: '60vh' }}
          ariaLabels={{
            cropArea: t('photos.crop'),
            nwDragHandle: handleLabel,
            nDragHandle: handleLabel,
            neDragHandle: handleLabel,
            eDragHandle: handleLabel,
            seDragHandle: handleLabel,
            sDragHandle: handleLabel,
            swDragHandle: handleLabel,
            wDragHandle: handleLabel,
          }}
        >
          <img src={imageUri} alt="" />
        </ReactCrop>
      </Column>
    </Sheet>
  );
}

export function useCropper(): Cropper {
  const [request, setRequest] = useState<CropRequest>();

  async function requestCrop(imageUri: string, size: Size): Promise<Rectangle | null> {
    const selection = await new Promise<Rectangle | null>((onFinish) =>
      setRequest({ imageUri, size, onFinish }),
    );
    setRequest(undefined);
    return selection;
  }

  return { requestCrop, cropperElement: request && <CropSheet {...request} /> };
}
