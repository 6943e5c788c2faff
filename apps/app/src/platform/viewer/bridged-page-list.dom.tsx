'use dom';

// Workers do not load from file://, so pdf.js runs its worker code in this thread.
import './pdfjs.worker';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { readChunks, type ReadChunk } from '../pdf/bridge-chunks';
import { PageList } from './page-list.dom';
import type { FileViewerProps, ViewerHandle } from './viewer-types';

interface BridgedPageListProps extends Omit<FileViewerProps, 'bytes'> {
  contentKey: string;
  readChunk: ReadChunk;
  dom: DOMProps;
}

export default function BridgedPageList({
  contentKey,
  readChunk,
  ...props
}: BridgedPageListProps): ReactNode {
  const [bytes, setBytes] = useState<Uint8Array>();
  const listRef = useRef<ViewerHandle>(null);
  const readBytes = (key: string): Promise<Uint8Array> => readChunks(readChunk, key);

  // In a web view, Expo forwards the calls on the native `ref` without passing that ref in.
  useDOMImperativeHandle<DOMImperativeFactory>(
    null,
    () => ({
      zoomBy: (factor) => listRef.current?.zoomBy(Number(factor)),
      showPage: (pageNumber) => listRef.current?.showPage(Number(pageNumber)),
    }),
    [],
  );

  const loadContent = useEffectEvent(async (signal: AbortSignal) => {
    const content = await readBytes(contentKey).catch(() => null);
    // The native side releases a key only when it has sent the next one.
    if (content && !signal.aborted) setBytes(content);
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadContent(controller.signal);
    return () => controller.abort();
  }, [contentKey]);

  return bytes && <PageList {...props} bytes={bytes} loadAsset={readBytes} ref={listRef} />;
}
