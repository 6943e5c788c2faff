export { TeamLayout as default } from '../../../features/team/team-list';
