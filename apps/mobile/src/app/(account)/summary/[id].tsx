export { SummaryScreen as default } from '@/features/progress/summary/summary-screen';
