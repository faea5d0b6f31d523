export interface AnalysisTables {}
