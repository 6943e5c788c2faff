export { WorkerScreen as default } from '../../../features/team/worker-screen';
