import type { Problem } from '@craftsman/domain/result';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { MessageKey } from '@craftsman/i18n/message-key';
import type { Document } from '@craftsman/domain/records/document';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { getDocumentHref } from '../documents/document-href';

const FIELD_LABELS: Partial<Record<string, MessageKey>> = {
  iban: 'company.iban',
  qrIban: 'company.qrIban',
  name: 'fields.name',
  street: 'fields.street',
  houseNo: 'fields.houseNo',
  postcode: 'fields.postcode',
  town: 'fields.town',
};

/** `field` is `amount`, or a path such as `company.iban` or `customer.town`. */
function locateField(field: string, document: Document): { labels: MessageKey[]; href: string } {
  const [owner, name = ''] = field.split('.');
  const label = FIELD_LABELS[name];
  if (!label) return { labels: ['fields.amount'], href: getDocumentHref(document) };
  if (owner === 'customer')
    return { labels: ['fields.customer', label], href: `/customers/${document.customerId}/edit` };
  const section = name === 'iban' || name === 'qrIban' ? 'bank' : 'company';
  return { labels: [`settings.sections.${section}`, label], href: `/settings/${section}` };
}

/** Each problem links to the screen on which its field is edited. */
export function SlipProblemList({
  problems,
  document,
}: {
  problems: Problem[];
  document: Document;
}): ReactNode {
  const { t, translateProblem } = useLocalization();
  return (
    <>
      <ListCard>
        {problems.map((problem) => {
          const { labels, href } = locateField(problem.field ?? '', document);
          return (
            <ListRow
              key={`${problem.field}/${problem.code}`}
              title={joinNonEmpty(labels.map((label) => t(label)))}
              href={href}
            >
              <Text variant="caption" color="secondaryText">
                {translateProblem(problem)}
              </Text>
            </ListRow>
          );
        })}
      </ListCard>
      {document.snapshot !== null && (
        <Text variant="caption" color="secondaryText">
          {t('documentExport.frozenHint')}
        </Text>
      )}
    </>
  );
}
