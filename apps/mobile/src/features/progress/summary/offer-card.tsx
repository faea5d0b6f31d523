import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import type { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

interface OfferCardProps {
  icon: Icon;
  color: string;
  title: string;
  message: string;
  actionLabel: string;
  onAccept: () => void;
}

/** A change to a workout that the session suggests, and that one tap makes. */
export function OfferCard({ icon, color, title, message, actionLabel, onAccept }: OfferCardProps) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} color={color} size={44} />
        <Column gap={0} isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      <Button label={actionLabel} variant="light" isCompact onPress={onAccept} />
    </Card>
  );
}
