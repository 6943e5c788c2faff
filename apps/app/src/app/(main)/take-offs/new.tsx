export { NewTakeOffScreen as default } from '../../../features/take-offs/new-take-off-screen';
