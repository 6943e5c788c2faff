import { useEffect, useState } from 'react';
import { useStore } from '../store/store-context';
import { useQuery } from '../store/use-query';
import { hasFileContent, requestFileContent } from './file-content';

/** Returns a URI for displaying the file, `null` until its content is downloaded, or `undefined` while it loads. */
export function useFileUri(fileId: string | null): string | null | undefined {
  const store = useStore();
  // The content is opened while this loads, since it is usually there.
  const isMissing = useQuery(hasFileContent, fileId ?? '') === false;
  const [opened, setOpened] = useState<{ fileId: string; uri: string }>();

  useEffect(() => {
    if (fileId !== null && isMissing) requestFileContent(store, [fileId]).catch(console.warn);
  }, [store, fileId, isMissing]);

  useEffect(() => {
    if (fileId === null || isMissing) return;
    let isActive = true;
    const handlePromise = store.blobs.openUri(fileId);
    void handlePromise.then((handle) => {
      if (isActive && handle) setOpened({ fileId, uri: handle.uri });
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
