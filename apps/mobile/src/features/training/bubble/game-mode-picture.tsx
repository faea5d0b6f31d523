import type { GameMode } from '@fitness/domain/sessions';
import { View } from 'react-native';

import { BubblePicture } from './bubble-picture';

/** Two bubbles of the kinds that `gameMode` has, in a square of side `size`. */
export function GameModePicture({ gameMode, size }: { gameMode: GameMode; size: number }) {
  return (
    <View style={{ width: size, height: size }}>
      <BubblePicture kind="hand" diameter={size * 0.62} />
      <View style={{ position: 'absolute', right: 0, bottom: 0 }}>
        <BubblePicture kind={gameMode === 'hands' ? 'hand' : 'foot'} diameter={size * 0.46} />
      </View>
    </View>
  );
}
