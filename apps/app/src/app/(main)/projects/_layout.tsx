export { ProjectsLayout as default } from '../../../features/projects/project-list';
