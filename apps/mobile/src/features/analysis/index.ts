export { AnalyseButton } from './analyse-button';
export { LatestAnalysis } from './latest-analysis';
