export { AnalysesScreen as default } from '../../features/analysis/analyses-screen';
