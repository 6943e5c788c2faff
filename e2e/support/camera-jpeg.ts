import { createCanvas } from '@napi-rs/canvas';
import piexif from 'piexifjs';

export const BACKGROUND_COLOR = '#20C0C0';
export const CORNER_COLOR = '#C020C0';

/**
 * A 400 x 300 JPEG with a location, a time and orientation 6. Its top left quarter is marked, which
 * is the top right quarter of the upright image.
 */
export function createCameraJpeg() {
  const canvas = createCanvas(400, 300);
  const context = canvas.getContext('2d');
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, 400, 300);
  context.fillStyle = CORNER_COLOR;
  context.fillRect(0, 0, 200, 150);

  const exif = piexif.dump({
    '0th': { [piexif.ImageIFD.Orientation]: 6 },
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: '2024:07:14 09:30:05' },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(46.948),
    },
  });
  return Buffer.from(piexif.insert(exif, canvas.encodeSync('jpeg').toString('binary')), 'binary');
}
