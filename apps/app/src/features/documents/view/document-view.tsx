import { getCustomerName } from '@craftsman/domain/customers/customer-text';
import type { Document } from '@craftsman/domain/records/document';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { answerQuote } from '../../../data/documents/quotes';
import { useRecord } from '../../../data/store/use-record';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ListCard, Section } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useLocalization } from '../../../ui/localization';
import { useCommand } from '../../common/use-command';
import { InvoicePaymentsSection } from '../../payments/invoice-payments-section';
import { QuoteBillingSection } from '../../payments/quote-billing-section';
import { SECTIONS } from '../../shell/sections';
import { SignatureSection } from '../../signing/signature-section';
import { DocumentFrame } from '../document-frame';
import { SourceDocumentRow } from '../source-document-row';
import { DocumentBody } from './document-body';

/** Shows the names that the document prints, linked to their records where those still exist. */
function DocumentParties({ document }: { document: Document }): ReactNode {
  const customer = useRecord('customers', document.customerId);
  const project = useRecord('projects', document.projectId);
  const recipient = document.snapshot?.customer ?? customer;
  const projectTitle = document.snapshot?.projectTitle ?? project?.title;
  return (
    <ListCard>
      {recipient && (
        <ListRow
          icon={SECTIONS.customers.icon}
          title={getCustomerName(recipient)}
          href={customer ? `/customers/${customer.id}` : undefined}
        />
      )}
      {!!projectTitle && (
        <ListRow
          icon={SECTIONS.projects.icon}
          title={projectTitle}
          href={project ? `/projects/${project.id}?tab=documents` : undefined}
        />
      )}
    </ListCard>
  );
}

function QuoteAnswerSection({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  return (
    <Section title={t('documents.answer.title')}>
      <Row wrap>
        <Button
          label={t('documents.status.accepted')}
          onPress={() => runCommand(answerQuote, quoteId, 'accepted')}
        />
        <Button
          label={t('documents.status.rejected')}
          onPress={() => runCommand(answerQuote, quoteId, 'rejected')}
        />
      </Row>
    </Section>
  );
}

export function DocumentView({ document }: { document: Document }): ReactNode {
  const { t } = useLocalization();
  const isQuote = document.kind === 'quote';
  return (
    <DocumentFrame document={document}>
      {document.status === 'signed' && (
        <Banner tone="success" icon={Lock} message={t('documents.signedAndLocked')} />
      )}
      <DocumentParties document={document} />
      <SourceDocumentRow content={document} />
      {isQuote && document.status === 'sent' && <QuoteAnswerSection quoteId={document.id} />}
      {isQuote ? (
        <QuoteBillingSection quote={document} />
      ) : (
        <InvoicePaymentsSection invoice={document} />
      )}
      <DocumentBody document={document} />
      <SignatureSection signature={document} />
    </DocumentFrame>
  );
}
