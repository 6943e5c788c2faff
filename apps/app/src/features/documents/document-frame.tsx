import type { Document } from '@craftsman/domain/records/document';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { listBillingWarnings } from '../../data/documents/billing-warnings';
import { getDocumentSection } from '../../data/documents/document-indexes';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Screen, type ScreenProps } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DocumentMenu } from './document-menu';
import { getDocumentName } from './document-name';
import { DocumentSigning } from './document-signing';
import { DocumentStatusBadge } from './document-status-badge';
import { MainActions } from './main-actions';

interface DocumentFrameProps extends Pick<ScreenProps, 'toolbar' | 'children'> {
  document: Document;
  /** The editor's hooks. Each resolves to whether the action that follows may run. */
  editor?: { flushEdits: () => Promise<boolean>; validateAndFlush: () => Promise<boolean> };
}

/** The header, warnings and main actions that the editor and the read-only view share. */
export function DocumentFrame({
  document,
  editor,
  toolbar,
  children,
}: DocumentFrameProps): ReactNode {
  const { t, formats, translateProblem } = useLocalization();
  const FooterLayout = useTheme().hasSidebar ? Row : Column;
  const [isSigning, setIsSigning] = useState(false);
  const billingProblems = useQuery(listBillingWarnings, document.id) ?? [];

  async function runIfValid(action: () => void): Promise<void> {
    if (!editor || (await editor.validateAndFlush())) action();
  }

  return (
    <Screen
      title={getDocumentName(document, t)}
      subtitle={document.number === null ? undefined : formats.formatDate(document.date)}
      backHref={`/${getDocumentSection(document)}`}
      actions={<DocumentMenu document={document} flushEdits={editor?.flushEdits} />}
      toolbar={toolbar}
      footer={
        <FooterLayout gap="sm" justify="space-between">
          <Row gap="md" justify="space-between" wrap>
            <DocumentStatusBadge document={document} />
            <Text variant="heading" numeric>
              {formats.formatMoney(document.total, document.currency)}
            </Text>
          </Row>
          <MainActions
            document={document}
            onSign={() => runIfValid(() => setIsSigning(true))}
            onExport={() => runIfValid(() => router.push(`/export/${document.id}`))}
          />
        </FooterLayout>
      }
    >
      {billingProblems.map(translateProblem).map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {children}
      {isSigning && (
        <DocumentSigning documentId={document.id} onClose={() => setIsSigning(false)} />
      )}
    </Screen>
  );
}
