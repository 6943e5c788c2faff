export { CatalogIndex as default } from '../../../features/catalog/catalog-list';
