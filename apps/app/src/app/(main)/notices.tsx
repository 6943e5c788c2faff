export { NoticesScreen as default } from '../../features/sync/notices-screen';
