export { ProgressScreen as default } from '@/features/progress/records/progress-screen';
