import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

export function SignInHero() {
  return (
    <Column isFlexible justify="center">
      <Text role="heading" variant="title">
        Every rep counts
      </Text>
    </Column>
  );
}
