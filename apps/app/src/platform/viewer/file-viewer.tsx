import { useEffect, useState, type ReactNode } from 'react';
import { exposeBytes, readChunk, releaseBytes } from '../pdf/exposed-bytes';
import BridgedPageList from './bridged-page-list.dom';
import type { FileViewerProps } from './viewer-types';

/** Shows a PDF or an image, and fills its parent. */
export function FileViewer({ bytes, ...props }: FileViewerProps): ReactNode {
  const [contentKey, setContentKey] = useState<string>();

  useEffect(() => {
    const key = exposeBytes(bytes);
    setContentKey(key);
    return () => releaseBytes(key);
  }, [bytes]);

  if (contentKey === undefined) return null;
  return (
    <BridgedPageList
      {...props}
      contentKey={contentKey}
      readChunk={readChunk}
      dom={{ style: { flex: 1 }, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
    />
  );
}
