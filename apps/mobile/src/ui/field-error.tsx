import { Text } from './text';
import { colors } from './tokens';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color={colors.error}>
      {message}
    </Text>
  );
}
