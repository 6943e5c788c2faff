export { EditProjectScreen as default } from '../../../../features/projects/project-editor-screen';
