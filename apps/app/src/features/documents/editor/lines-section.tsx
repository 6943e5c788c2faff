import { convertCatalogItemToLine } from '@craftsman/domain/documents/lines';
import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import type { DocumentLine } from '@craftsman/domain/records/document';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { createStyles, SPACING } from '../../../ui/theme';
import { CatalogPicker } from '../../catalog/catalog-picker';
import { usePicker } from '../../forms/record-picker';
import { SECTIONS } from '../../shell/sections';
import { LINE_TYPES } from './line-types';

interface LinesSectionProps {
  onAdd: (content: Partial<DocumentLine>) => void;
  error: string | undefined;
  action?: ReactNode;
  children: ReactNode;
}

/** Frames the lines with their heading and the buttons that add one. */
export function LinesSection({ onAdd, error, action, children }: LinesSectionProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const { picker, openPicker } = usePicker((item: CatalogItem) =>
    onAdd(convertCatalogItemToLine(item)),
  );
  return (
    <Section title={t('documents.lines.title')} action={action}>
      {children}
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Row wrap>
        <Row wrap style={styles.group}>
          <Button
            icon={Plus}
            label={t('documents.lines.add')}
            onPress={() => onAdd({})}
            style={styles.button}
          />
          <Button
            icon={SECTIONS.catalog.icon}
            label={t('navigation.catalog')}
            onPress={openPicker}
            style={styles.button}
          />
        </Row>
        <Row wrap gap="xs" style={styles.group}>
          {LINE_TYPES.filter(({ type }) => type !== 'item').map(({ type }) => (
            <Button
              key={type}
              variant="plain"
              icon={Plus}
              label={t(`documents.lineTypes.${type}`)}
              onPress={() => onAdd({ type })}
              style={[styles.button, styles.compact]}
            />
          ))}
        </Row>
      </Row>
      {picker && <CatalogPicker {...picker} />}
    </Section>
  );
}

const useStyles = createStyles(({ hasSidebar }) => ({
  group: { width: hasSidebar ? undefined : '100%', maxWidth: '100%' },
  button: { flexGrow: 1 },
  compact: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
}));
