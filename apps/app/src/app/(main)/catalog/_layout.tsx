export { CatalogLayout as default } from '../../../features/catalog/catalog-list';
