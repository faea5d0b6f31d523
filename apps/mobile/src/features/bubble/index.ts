export { GAME_MODE_TEXTS } from './game-appearance';
export { ResumeBubbleCard } from './resume-bubble-card';
export { useBestScore } from './round-storage';
