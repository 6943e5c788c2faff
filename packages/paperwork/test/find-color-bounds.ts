const CHANNEL_TOLERANCE = 24;

interface Pixels {
  data: Uint8ClampedArray;
  width: number;
}

function findPixelBounds({ data, width }: Pixels, hexColor: string) {
  const channels = Buffer.from(hexColor.slice(1), 'hex');
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let index = 0; index < data.length / 4; index += 1) {
    if (
      channels.some(
        (value, channel) => Math.abs(data[index * 4 + channel] - value) > CHANNEL_TOLERANCE,
      )
    )
      continue;
    bounds.left = Math.min(bounds.left, index % width);
    bounds.right = Math.max(bounds.right, index % width);
    bounds.top = Math.min(bounds.top, Math.floor(index / width));
    bounds.bottom = Math.floor(index / width);
  }
  return bounds;
}

/** Returns the bounding box of `color` as fractions of that of `backgroundColor`, rounded to 0.05. */
export function findColorBounds(pixels: Pixels, color: string, backgroundColor: string) {
  const inner = findPixelBounds(pixels, color);
  const outer = findPixelBounds(pixels, backgroundColor);
  const getFraction = (value: number, start: number, end: number) =>
    Math.round((20 * (value - start)) / (end - start)) / 20;
  return {
    left: getFraction(inner.left, outer.left, outer.right),
    top: getFraction(inner.top, outer.top, outer.bottom),
    right: getFraction(inner.right, outer.left, outer.right),
    bottom: getFraction(inner.bottom, outer.top, outer.bottom),
  };
}
