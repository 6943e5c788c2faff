import type { PickedFile, PickOptions } from './picked-file';

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    source: file,
    readBytes: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

export function pickFiles({
  mimeTypes = [],
  multiple = false,
  usesCamera = false,
}: PickOptions): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
    multiple,
    hidden: true,
  });
  if (usesCamera) input.setAttribute('capture', 'environment');
  // Safari fires no events on an input that is not in the document.
  document.body.append(input);
  return new Promise((resolve) => {
    function finishPicking(): void {
      input.remove();
      resolve(Array.from(input.files ?? [], createPickedFile));
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}
