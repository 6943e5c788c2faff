export { LineList as LinesEditor } from './line-list';
