export { HistoryScreen as default } from '@/features/progress/history/history-screen';
