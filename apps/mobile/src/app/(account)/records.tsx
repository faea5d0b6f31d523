export { RecordsScreen as default } from '@/features/progress/records/records-screen';
