import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { SAVE_FAILURE_MESSAGE } from './save-failure';

interface InterruptedCardProps {
  tile: ReactNode;
  label: string;
  color: string;
  title: string;
  details: string;
  onResume: () => void;
  /** Saves the session. If it throws, the card stays and a message is shown. */
  onFinish: () => void;
}

/** Offers Resume and Finish for a session that was interrupted. */
export function InterruptedCard({
  tile,
  label,
  color,
  title,
  details,
  onResume,
  onFinish,
}: InterruptedCardProps) {
  const showToast = useShowToast();

  function handleFinish(): void {
    try {
      onFinish();
    } catch (error) {
      console.warn('Session save failed', error);
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    }
  }

  return (
    <Card>
      <Row>
        {tile}
        <Column gap={2} isFlexible>
          <Text variant="label" color={color}>
            {label}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{details}</Text>
        </Column>
      </Row>
      <Row gap={10}>
        <Button
          label="Resume"
          icon={Play}
          variant="light"
          isCompact
          isFlexible
          onPress={onResume}
        />
        <Button label="Finish" isCompact isFlexible onPress={handleFinish} />
      </Row>
    </Card>
  );
}
