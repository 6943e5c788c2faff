export { ProjectsIndex as default } from '../../../features/projects/project-list';
