import AudioLines from 'lucide-react-native/icons/audio-lines';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';

import type { Tempo } from '@fitness/domain/metronome';
import type { SetView } from '@fitness/domain/session-engine';

import { HeartRateChip } from '@/components/heart-rate';
import { getTempo } from '@/features/training/session/coach/pace-monitor';
import { useMetronome } from '@/features/training/session/views/metronome-pulse';
import { Chip } from '@/ui/chip';

function MetronomeSound(tempo: Tempo) {
  useMetronome(tempo, true);
  return null;
}

/** The scanner, the heart rate and a metronome that plays, on request, while a set is due. */
export function TableTools({ view, onScan }: { view: SetView; onScan: () => void }) {
  const [isMetronomeOn, setIsMetronomeOn] = useState(false);
  const tempo = getTempo(view.upcomingStep);
  return (
    <>
      <Chip label="Scan weight" icon={ScanQrCode} onPress={onScan} />
      <Chip
        label={`${tempo.bpm} BPM`}
        accessibilityLabel={`Metronome, ${tempo.bpm} BPM`}
        icon={AudioLines}
        isSelected={isMetronomeOn}
        onPress={() => setIsMetronomeOn(!isMetronomeOn)}
      />
      <HeartRateChip />
      {isMetronomeOn && view.phase === 'work' && <MetronomeSound {...tempo} />}
    </>
  );
}
