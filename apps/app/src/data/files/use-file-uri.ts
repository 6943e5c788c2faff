import { useEffect, useState } from 'react';
import { useStore } from '../store/store-context';
import { CONTENT_KEY_PREFIX, requestFileContent } from './file-content';

/** Returns a URI for displaying the file, `null` if its content is not available, or `undefined` while it loads. */
export function useFileUri(fileId: string | null): string | null | undefined {
  const store = useStore();
  const [contentVersion, setContentVersion] = useState(0);
  const [opened, setOpened] = useState<{ fileId: string; uri: string | null }>();

  useEffect(() => {
    if (fileId === null) return;
    return store.subscribe((changes) => {
      if (changes.some(({ id }) => id === CONTENT_KEY_PREFIX + fileId))
        setContentVersion((version) => version + 1);
    });
  }, [store, fileId]);

  useEffect(() => {
    if (fileId === null) return;
    let isActive = true;
    const handlePromise = store.blobs.openUri(fileId).catch(console.warn);
    void handlePromise.then((handle) => {
      if (!isActive) return;
      setOpened({ fileId, uri: handle?.uri ?? null });
      if (!handle) requestFileContent(store, [fileId]).catch(console.warn);
    });
    return () => {
      isActive = false;
      setOpened(undefined);
      void handlePromise.then((handle) => handle?.release());
    };
  }, [store, fileId, contentVersion]);

  if (fileId === null) return null;
  return opened?.fileId === fileId ? opened.uri : undefined;
}
