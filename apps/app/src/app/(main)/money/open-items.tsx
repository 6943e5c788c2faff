export { OpenItemsScreen as default } from '../../../features/money/open-items-screen';
