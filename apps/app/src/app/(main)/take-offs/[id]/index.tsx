export { TakeOffScreen as default } from '../../../../features/take-offs/take-off-screen';
