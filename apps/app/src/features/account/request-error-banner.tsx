import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import type { ServerRequest } from './use-server-request';

export function RequestErrorBanner({ request }: { request: ServerRequest }): ReactNode {
  return (
    request.errorMessage !== undefined && <Banner tone="danger" message={request.errorMessage} />
  );
}
