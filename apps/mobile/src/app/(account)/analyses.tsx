export { AnalysesScreen as default } from '@/features/progress/analysis/analyses-screen';
