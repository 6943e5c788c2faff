import type { CatalogItem } from '@craftsman/domain/records/catalog-item';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexDefinition } from '../store/index-definition';

function getNameKey(item: CatalogItem): string[] {
  return [foldText(item.name)];
}

export const catalogItemIndexes = {
  indexes: { byName: getNameKey },
  getSearchEntry: (item) => ({
    texts: [item.name, item.articleNo],
    sortKey: getNameKey(item),
    sortValues: { name: item.name, articleNo: item.articleNo, unitPrice: Number(item.unitPrice) },
  }),
} satisfies IndexDefinition<CatalogItem>;
