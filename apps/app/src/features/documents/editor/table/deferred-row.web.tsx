import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Text } from '../../../../ui/text';
import { SPACING, useTheme } from '../../../../ui/theme';
import type { LineEditorProps } from '../editor-props';
import { LineTableRow } from './line-table-row.web';

export interface DeferredRowProps {
  editor: LineEditorProps;
  /** Mounts the controls at once, because the focus can reach them next. */
  isRequired: boolean;
}

/** Shows the description alone until it scrolls into view, so that a long table opens quickly. */
export function DeferredRow({ isRequired, editor }: DeferredRowProps): ReactNode {
  const { controlHeight } = useTheme();
  const placeholderRef = useRef<HTMLDivElement>(null);
  const [hasControls, setHasControls] = useState(isRequired);
  if (isRequired && !hasControls) setHasControls(true);

  useEffect(() => {
    if (hasControls || !placeholderRef.current) return;
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setHasControls(true);
    });
    observer.observe(placeholderRef.current);
    return () => observer.disconnect();
  }, [hasControls]);

  if (hasControls) return <LineTableRow {...editor} />;
  const height = controlHeight + SPACING.sm;
  return (
    <div
      ref={placeholderRef}
      role="row"
      style={{
        display: 'flex',
        alignItems: 'center',
        height,
        paddingInline: SPACING.sm + SPACING.md,
      }}
    >
      <Text role="cell" numberOfLines={1}>
        {editor.line.description}
      </Text>
    </div>
  );
}
