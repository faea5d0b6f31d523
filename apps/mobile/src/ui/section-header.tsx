import { StyleSheet } from 'react-native';

import { Row } from './stack';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right. With `onPress` it is a link, such as "See all". */
  detail?: string;
  onPress?: () => void;
}

export function SectionHeader({ title, detail, onPress }: SectionHeaderProps) {
  const detailText = detail !== undefined && <Text variant="caption">{detail}</Text>;
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onPress ? (
        <Touchable label={`${detail}: ${title}`} onPress={onPress} style={styles.link}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', rowGap: 0, marginTop: spacing.sm },
  title: { flexShrink: 1 },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -11,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
