import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { HeartRateChip } from '@/components/heart-rate';
import { IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { Row } from '@/ui/stack';
import { Title } from '@/ui/title';

export function RecorderHeader({ title, backLabel }: { title: string; backLabel: string }) {
  return (
    <Row>
      <IconButton label={backLabel} icon={ChevronDown} onPress={navigateBack} />
      <Title numberOfLines={1} style={styles.title}>
        {title}
      </Title>
      <HeartRateChip />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
