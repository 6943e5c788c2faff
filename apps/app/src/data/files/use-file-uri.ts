import { useEffect, useState } from 'react';
import { useStore } from '../store/store-context';
import { useQuery } from '../store/use-query';
import { findAvailableFile, requestFileContent } from './file-content';

/** Returns a URI for displaying the file, or `undefined` until its content has been downloaded. */
export function useFileUri(fileId: string | null): string | undefined {
  const store = useStore();
  const file = useQuery(findAvailableFile, fileId);
  const mime = file?.mime;
  const [opened, setOpened] = useState<{ fileId: string; uri: string }>();

  useEffect(() => {
    if (fileId !== null && file === null) requestFileContent(store, [fileId]).catch(console.warn);
  }, [store, fileId, file]);

  useEffect(() => {
    if (fileId === null || mime === undefined) return;
    let isActive = true;
    const handlePromise = store.blobs.openUri(fileId, mime);
    void handlePromise.then((handle) => {
      if (isActive && handle) setOpened({ fileId, uri: handle.uri });
    });
    return () => {
      isActive = false;
      setOpened(undefined);
      void handlePromise.then((handle) => handle?.release());
    };
  }, [store, fileId, mime]);

  return opened?.fileId === fileId ? opened.uri : undefined;
}
