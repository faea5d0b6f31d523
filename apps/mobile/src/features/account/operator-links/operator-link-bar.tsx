import { StyleSheet } from 'react-native';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useOperatorLinks } from './use-operator-links';

export function OperatorLinkBar() {
  const links = useOperatorLinks();
  if (links.length === 0) return null;
  return (
    <Row gap={spacing.xl} style={styles.bar}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} label={label} role="link" onPress={onPress} style={styles.link}>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', rowGap: 0 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
