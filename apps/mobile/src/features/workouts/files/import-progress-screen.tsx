import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import type { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { colors, radii } from '@/ui/tokens';

interface ImportProgressScreenProps {
  icon: Icon;
  title: string;
  fileName: string;
  fraction: number;
  onCancel: () => void;
}

export function ImportProgressScreen({
  icon,
  title,
  fileName,
  fraction,
  onCancel,
}: ImportProgressScreenProps) {
  const percent = Math.round(fraction * 100);
  return (
    <Screen
      header={<NavigationHeader title="Import" />}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <EmptyState icon={icon} title={title} message={fileName}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  progress: { minWidth: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
