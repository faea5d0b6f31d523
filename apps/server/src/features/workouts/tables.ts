export interface WorkoutsTables {}
