import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { HeartRateChip } from '@/components/heart-rate';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';

export function RecorderHeader({ title, backLabel }: { title: string; backLabel: string }) {
  return (
    <Row>
      <IconButton label={backLabel} icon={ChevronDown} onPress={navigateBack} />
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <HeartRateChip />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
