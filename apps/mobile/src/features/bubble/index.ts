export { ResumeBubbleCard } from './resume-bubble-card';
export { GAME_MODE_TEXTS } from './game-appearance';
