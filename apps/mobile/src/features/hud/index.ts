export { CountdownOverlay, TimedCountdown } from './countdown-overlay';
export { HudButton, HudControls } from './hud-controls';
export { HudFrame, useHudLayout } from './hud-frame';
export { PauseOverlay } from './pause-overlay';
export { MetronomeToggle, useSoundSettings, VOICE_SETTING, VoiceToggle } from './sound-settings';
export { useActiveAudio } from './use-active-audio';
export { useLeaveGuard } from './use-leave-guard';
export { usePauseOnInterruption } from './use-pause-on-interruption';
