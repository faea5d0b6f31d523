import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { getErrorMessage } from '@/ui/error-message';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { colors } from '@/ui/tokens';

interface DetailSheetProps {
  title: string;
  summary: ReactNode;
  /** Null until the record has loaded. */
  details: ReactNode;
  error: Error | null;
  /** Without it, See details is the main action. */
  joinButton: ReactNode;
  /** The record's own screen. */
  href: Href;
  onRetry: () => void;
  onClose: () => void;
}

/** The sheet of a marker of a competition or an event. */
export function DetailSheet(props: DetailSheetProps) {
  const { title, summary, details, error, joinButton, href, onRetry, onClose } = props;
  const hasFailed = !details && error !== null;

  function openScreen(): void {
    onClose();
    router.push(href);
  }

  const footer = hasFailed ? (
    <Button label="Retry" onPress={onRetry} />
  ) : (
    <>
      {joinButton}
      <Button
        label="See details"
        variant={details && !joinButton ? 'accent' : 'secondary'}
        onPress={openScreen}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {summary}
      {details}
      {hasFailed && <Notice color={colors.error} message={getErrorMessage(error)} />}
      {!details && !hasFailed && <Skeleton rowCount={1} rowHeight={92} />}
    </Sheet>
  );
}
