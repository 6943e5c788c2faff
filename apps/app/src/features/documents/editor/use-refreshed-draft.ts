import { refreshDraft } from '@craftsman/domain/documents/draft-fields';
import type { Document } from '@craftsman/domain/records/document';
import { useMemo } from 'react';
import { useCompany } from '../../../data/company/use-company';
import { loadDeductions } from '../../../data/documents/billing';
import { useQuery } from '../../../data/store/use-query';
import { useToday } from '../../../data/store/use-today';

/** Shows the draft as of today without writing it, so that opening it causes no sync conflict. */
export function useRefreshedDraft(draft: Document): Document {
  const { kind, invoiceType, sourceQuoteId } = draft;
  const deductions =
    useQuery(loadDeductions, { kind, invoiceType, sourceQuoteId }) ?? draft.deductions;
  const company = useCompany();
  const today = useToday();
  return useMemo(
    () => refreshDraft(draft, { company, deductions, today }),
    [draft, company, deductions, today],
  );
}
