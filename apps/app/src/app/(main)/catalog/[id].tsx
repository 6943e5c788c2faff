export { CatalogItemScreen as default } from '../../../features/catalog/catalog-item-screen';
