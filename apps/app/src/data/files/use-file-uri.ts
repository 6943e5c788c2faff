import { useEffect, useState } from 'react';
import { useStore } from '../store/store-context';
import { useQuery } from '../store/use-query';
import { hasFileContent, requestFileContent } from './file-content';

/** Returns a URI for displaying the file, `null` if its content is not available, or `undefined` while it loads. */
export function useFileUri(fileId: string | null): string | null | undefined {
  const store = useStore();
  // The content is opened while this loads, since it is usually there.
  const isMissing = useQuery(hasFileContent, fileId ?? '') === false;
  const [opened, setOpened] = useState<{ fileId: string; uri: string | null }>();

  useEffect(() => {
    if (fileId !== null && isMissing) requestFileContent(store, [fileId]).catch(console.warn);
  }, [store, fileId, isMissing]);

  useEffect(() => {
    if (fileId === null || isMissing) return;
    let isActive = true;
    const handlePromise = store.blobs.openUri(fileId).catch(console.warn);
    void handlePromise.then((handle) => {
      if (isActive) setOpened({ fileId, uri: handle?.uri ?? null });
    });
    return () => {
      isActive = false;
      setOpened(undefined);
      void handlePromise.then((handle) => handle?.release());
    };
  }, [store, fileId, isMissing]);

  if (isMissing) return null;
  return opened?.fileId === fileId ? opened.uri : undefined;
}
