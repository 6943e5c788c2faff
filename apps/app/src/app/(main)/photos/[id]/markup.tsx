export { MarkupScreen as default } from '../../../../features/photos/markup/markup-screen';
