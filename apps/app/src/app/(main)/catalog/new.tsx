export { CatalogItemEditor as default } from '../../../features/catalog/catalog-item-screen';
