import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { navigateBack } from './navigate-back';
import { Column, Row } from './stack';
import { MAX_DISPLAY_FONT_SCALE, Text } from './text';
import { Title, TITLE_SIZES } from './title';
import { sizes, spacing } from './tokens';
import { useIsNarrowWindow } from './use-is-narrow-window';

interface TitleHeaderProps {
  title: string;
  /** A small label above the title. */
  overline?: string;
  /** The buttons at the right. */
  children?: ReactNode;
}

/** The large title of a tab or a summary. */
export function TitleHeader({ title, overline, children }: TitleHeaderProps) {
  const isLong = title.length > (useIsNarrowWindow() ? 14 : 22);
  return (
    <Row gap={spacing.sm} style={styles.titleHeader}>
      <Column gap={0} isFlexible>
        {overline !== undefined && <Text variant="label">{overline}</Text>}
        <Title size={isLong ? TITLE_SIZES.small : TITLE_SIZES.large}>{title}</Title>
      </Column>
      {children}
    </Row>
  );
}

interface NavigationHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  onBack?: () => void;
  /** The buttons at the right. */
  children?: ReactNode;
}

/** The header of a pushed screen: Back, a centered title and optional buttons. */
export function NavigationHeader({
  title,
  center,
  onBack = navigateBack,
  children,
}: NavigationHeaderProps) {
  return (
    <Row gap={spacing.sm}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <View style={styles.center}>
        {center ??
          (title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            >
              {title}
            </Text>
          ))}
      </View>
      <Row gap={spacing.sm} justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titleHeader: { minHeight: sizes.touchTarget },
  center: { flex: 1, minWidth: 0, flexDirection: 'row', justifyContent: 'center' },
  actions: { minWidth: sizes.touchTarget },
});
