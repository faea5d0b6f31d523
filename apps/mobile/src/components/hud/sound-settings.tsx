import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { useSetting } from '@/data/hooks';
import type { Setting } from '@/data/store/settings';
import { SwitchRow } from '@/ui/list-row';

export const VOICE_SETTING: Setting<boolean> = {
  key: 'isVoiceEnabled',
  defaultValue: true,
};
const METRONOME_SETTING: Setting<boolean> = {
  key: 'isMetronomeEnabled',
  defaultValue: true,
};

export function useSoundSettings() {
  const [isVoiceEnabled, setIsVoiceEnabled] = useSetting(VOICE_SETTING);
  const [isMetronomeEnabled, setIsMetronomeEnabled] = useSetting(METRONOME_SETTING);
  return {
    isVoiceEnabled,
    isMetronomeEnabled,
    toggleVoice: () => setIsVoiceEnabled(!isVoiceEnabled),
    toggleMetronome: () => setIsMetronomeEnabled(!isMetronomeEnabled),
  };
}

/** A row for a `ListGroup`. */
export function VoiceToggle() {
  const { isVoiceEnabled, toggleVoice } = useSoundSettings();
  return <SwitchRow title="Voice" icon={Volume2} value={isVoiceEnabled} onChange={toggleVoice} />;
}

/** A row for a `ListGroup`. */
export function MetronomeToggle() {
  const { isMetronomeEnabled, toggleMetronome } = useSoundSettings();
  return (
    <SwitchRow
      title="Metronome"
      icon={AudioLines}
      value={isMetronomeEnabled}
      onChange={toggleMetronome}
    />
  );
}
