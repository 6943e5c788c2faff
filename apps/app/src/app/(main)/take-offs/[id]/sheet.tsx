export { TakeOffSheetScreen as default } from '../../../../features/take-offs/take-off-sheet-screen';
