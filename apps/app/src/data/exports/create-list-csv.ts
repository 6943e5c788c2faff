import { isVatRegistered } from '@craftsman/domain/company/vat';
import { countsAsTurnover } from '@craftsman/domain/ledger/summary';
import type { CollectionName, RecordOf } from '@craftsman/domain/records/collections';
import type { Translate } from '@craftsman/i18n/translator';
import { createCsv } from '@craftsman/paperwork/exports/csv';
import {
  listCatalogColumns,
  listCustomerColumns,
  listInvoiceColumns,
  type ListColumn,
} from '@craftsman/paperwork/exports/list-columns';
import { foldText } from '@craftsman/domain/text/fold-text';
import { getCompany } from '../company/company';
import { getToday } from '../store/record-commands';
import type { Store } from '../store/store';

const PAGE_SIZE = 500;

export type ListName = 'customers' | 'catalog' | 'invoices';

/** Returns the headings, followed by the rows in the order of their first two cells. */
async function listRows<Name extends CollectionName>(
  store: Store,
  collection: Name,
  columns: ListColumn<RecordOf<Name>>[],
  isIncluded: (record: RecordOf<Name>) => boolean = () => true,
): Promise<string[][]> {
  const rows: { cells: string[]; sortKey: string }[] = [];
  for await (const records of store.scan(collection, PAGE_SIZE)) {
    for (const record of records) {
      if (record.deleted || !isIncluded(record)) continue;
      const cells = columns.map(([, getCell]) => getCell(record));
      rows.push({ cells, sortKey: foldText(cells.slice(0, 2).join(' ')) });
    }
  }
  rows.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  return [columns.map(([heading]) => heading), ...rows.map(({ cells }) => cells)];
}

/** The list of invoices has every issued invoice and credit note, without conflict copies. */
export async function createListCsv(
  store: Store,
  list: ListName,
  t: Translate,
): Promise<Uint8Array> {
  const context = { t, showsVat: isVatRegistered(await getCompany(store)), today: getToday(store) };
  switch (list) {
    case 'customers':
      return createCsv(await listRows(store, 'customers', listCustomerColumns(context)));
    case 'catalog':
      return createCsv(await listRows(store, 'catalogItems', listCatalogColumns(context)));
    case 'invoices':
      return createCsv(
        await listRows(store, 'documents', listInvoiceColumns(context), countsAsTurnover),
      );
  }
}
