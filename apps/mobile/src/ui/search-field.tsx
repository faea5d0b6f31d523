import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { TextInput } from './text-input';
import { colors, fonts, radii, spacing } from './tokens';

interface SearchFieldProps {
  /** Accessible name and placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Use it inside a card or a sheet. */
  isOnSurface?: boolean;
}

export function SearchField({ label, value, onChangeText, isOnSurface }: SearchFieldProps) {
  return (
    <View style={[styles.box, isOnSurface && styles.raisedBox]}>
      <Search size={18} color={colors.textMuted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  raisedBox: { backgroundColor: colors.surfaceRaised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
