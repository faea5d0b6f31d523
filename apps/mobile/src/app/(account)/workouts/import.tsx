export { ImportScreen as default } from '../../../features/workout-files/import-screen';
