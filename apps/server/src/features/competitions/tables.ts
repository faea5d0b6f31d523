export interface CompetitionsTables {}
