import type { ReactNode } from 'react';
import { useTheme } from '../../../ui/theme';
import type { LinesEditorProps } from './editor-props';
import { LineList } from './line-list';
import { LineTable } from './table/line-table.web';

export function LinesEditor(props: LinesEditorProps): ReactNode {
  return useTheme().hasSplitView ? <LineTable {...props} /> : <LineList {...props} />;
}
