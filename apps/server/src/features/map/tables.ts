export interface MapTables {}
