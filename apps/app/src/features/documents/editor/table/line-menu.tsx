import { isPricedLine } from '@craftsman/domain/money/totals';
import type { DocumentLine } from '@craftsman/domain/records/document';
import isDeepEqual from 'fast-deep-equal';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useLocalization } from '../../../../ui/localization';
import { ActionMenu } from '../../../../ui/overlays/action-menu';
import type { LineEditorProps } from '../editor-props';
import { LINE_TYPES } from '../line-types';

interface LineMenuProps extends Pick<LineEditorProps, 'options' | 'actions'> {
  line: Pick<DocumentLine, 'id' | 'type' | 'optional'>;
}

export const LineMenu = memo(function LineMenu({
  line,
  options,
  actions,
}: LineMenuProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ActionMenu
      title={t('documents.lines.actions')}
      actions={[
        {
          label: t('documents.lines.moveUp'),
          icon: ArrowUp,
          onPress: () => actions.shiftLine(line.id, -1),
        },
        {
          label: t('documents.lines.moveDown'),
          icon: ArrowDown,
          onPress: () => actions.shiftLine(line.id, 1),
        },
        {
          label: t('documents.duplicate'),
          icon: Copy,
          onPress: () => actions.duplicateLine(line.id),
        },
        options.allowsOptional &&
          isPricedLine(line) && {
            label: t(
              line.optional ? 'documents.lines.makeBillable' : 'documents.lines.makeOptional',
            ),
            icon: CircleDashed,
            onPress: () => actions.changeLine(line.id, { optional: !line.optional }),
          },
        ...LINE_TYPES.filter(({ type }) => type !== line.type).map(({ type, icon }) => ({
          label: t('documents.lines.changeType', { type: t(`documents.lineTypes.${type}`) }),
          icon,
          onPress: () => actions.changeLineType(line.id, type),
        })),
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => actions.deleteLine(line.id),
        },
      ]}
    />
  );
}, isDeepEqual);
