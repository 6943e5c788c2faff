import { lazy, Suspense, type ReactNode } from 'react';
import type { FileViewerProps } from './viewer-types';

const LazyPageList = lazy(async () => {
  const { PageList, loadAsset } = await import('./viewer-entry.web');
  return { default: (props: FileViewerProps) => <PageList {...props} loadAsset={loadAsset} /> };
});

export function FileViewer(props: FileViewerProps): ReactNode {
  return (
    <Suspense>
      <LazyPageList {...props} />
    </Suspense>
  );
}
