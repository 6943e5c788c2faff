import { useEffect, useState } from 'react';
import { useStore } from '../store/store-context';
import { useQuery } from '../store/use-query';
import { findAvailableFile } from './file-content';

/** Returns a URI for displaying the file, or `undefined` while its content is not available. */
export function useFileUri(fileId: string | null): string | undefined {
  const { blobs } = useStore();
  const mime = useQuery(findAvailableFile, fileId)?.mime;
  const [opened, setOpened] = useState<{ fileId: string; uri: string }>();

  useEffect(() => {
    if (fileId === null || mime === undefined) return;
    let isActive = true;
    const handlePromise = blobs.openUri(fileId, mime);
    void handlePromise.then((handle) => {
      if (isActive && handle) setOpened({ fileId, uri: handle.uri });
    });
    return () => {
      isActive = false;
      setOpened(undefined);
      void handlePromise.then((handle) => handle?.release());
    };
  }, [blobs, fileId, mime]);

  return opened?.fileId === fileId ? opened.uri : undefined;
}
