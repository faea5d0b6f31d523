import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/services/device-hooks';
import { Button, IconButton } from './button';
import { EmptyState } from './empty-state';
import { getErrorMessage } from './error-message';
import { Notice } from './notice';
import { Column, Row } from './stack';
import { colors, spacing } from './tokens';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** What "Offline" means for this screen. */
  offlineMessage?: string;
}

/** Shows why loading failed, or "Offline" without a connection, and offers Retry. */
export function ErrorState({
  error,
  onRetry,
  offlineMessage = 'This loads as soon as you are back online.',
}: ErrorStateProps) {
  const isOnline = useIsOnline();
  const content = isOnline
    ? {
        icon: TriangleAlert,
        color: colors.error,
        title: 'Could not load',
        message: getErrorMessage(error),
      }
    : { icon: WifiOff, color: colors.rest, title: 'Offline', message: offlineMessage };
  return (
    <EmptyState {...content}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}

/** Marks content that may be out of date. It renders nothing while online. */
export function OfflineNotice({ message }: { message: string }) {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice title="Offline" message={message} icon={WifiOff} color={colors.rest} />
  );
}

interface StaleDataNoticeProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isRefetchError' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  /** What "Offline" means for this screen. */
  message: string;
}

/** Marks the data of `query` as out of date while offline or after a failed refresh. */
export function StaleDataNotice({ query, message }: StaleDataNoticeProps) {
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineNotice message={message} />;
  if (!query.isRefetchError) return null;
  return (
    <Row gap={spacing.sm}>
      <Column isFlexible>
        <Notice
          title="Could not refresh"
          message={getErrorMessage(query.error)}
          icon={TriangleAlert}
          color={colors.warning}
        />
      </Column>
      <IconButton
        label="Retry"
        icon={RotateCw}
        isDisabled={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Row>
  );
}
