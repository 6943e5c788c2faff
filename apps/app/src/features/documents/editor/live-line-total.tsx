import type { ReactNode } from 'react';
import { LineTotal, type LineWithTotal } from '../line-row';
import { useLiveLineTotal } from './live-draft';

export function LiveLineTotal(props: LineWithTotal): ReactNode {
  return <LineTotal line={props.line} total={useLiveLineTotal(props)} />;
}
