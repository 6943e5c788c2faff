export { NewProjectScreen as default } from '../../../features/projects/project-editor-screen';
