import { catalogImport } from './catalog-import';
import { customerImport } from './customer-import';
import type { ImportCollection, ImportDefinition } from './import-definition';

export type ImportKind = 'customers' | 'catalogue';

export const IMPORT_DEFINITIONS: Record<ImportKind, ImportDefinition<ImportCollection>> = {
  customers: customerImport,
  catalogue: catalogImport,
};
