export interface AnalysisTables {
  analysisUsage: {
    userId: string;
    /** The date in the user's time zone. */
    day: string;
    runCount: number;
  };
}
