export { TeamIndex as default } from '../../../features/team/team-list';
