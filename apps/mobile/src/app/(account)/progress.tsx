export { ProgressScreen as default } from '../../features/records/progress-screen';
