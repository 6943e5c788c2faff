export { NewWorkerScreen as default } from '../../../features/team/worker-screen';
