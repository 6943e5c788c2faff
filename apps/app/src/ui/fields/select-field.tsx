export { OptionSheetField as SelectField } from './option-sheet-field';
