export { UnbilledWorkScreen as default } from '../../../features/money/unbilled-work-screen';
