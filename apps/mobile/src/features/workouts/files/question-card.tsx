import { Card } from '@/ui/card';
import { SegmentedControl, type SegmentedControlProps } from '@/ui/segmented-control';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

interface QuestionCardProps<Value extends string> extends SegmentedControlProps<Value> {
  question: string;
  detail: string;
}

/** Asks about something that a file leaves open. */
export function QuestionCard<Value extends string>({
  question,
  detail,
  ...controlProps
}: QuestionCardProps<Value>) {
  return (
    <Card style={{ gap: spacing.md }}>
      <Column gap={0}>
        <Text variant="bodyStrong">{question}</Text>
        <Text variant="caption">{detail}</Text>
      </Column>
      <SegmentedControl isOnSurface {...controlProps} />
    </Card>
  );
}
