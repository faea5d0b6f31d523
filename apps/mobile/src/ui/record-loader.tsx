import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { isMissingRecordError } from '@/data/api/is-missing-record';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { NavigationHeader } from './header';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';
import { Skeleton } from './skeleton';

export type NotFoundContent = Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'color' | 'title' | 'message'
>;

interface RecordLoaderProps<Data> {
  query: UseQueryResult<Data>;
  /** The header's title until the record has loaded. */
  title?: string;
  notFound: NotFoundContent;
  children: (data: Data) => ReactElement;
}

/** Renders the screen that `children` returns, or one for loading, a failure or a missing record. */
export function RecordLoader<Data>({ query, title, notFound, children }: RecordLoaderProps<Data>) {
  const { data, error, refetch } = query;
  const isMissing = isMissingRecordError(error);
  if (data !== undefined && !isMissing) return children(data);

  function renderPlaceholder() {
    if (!error) return <Skeleton rowCount={3} rowHeight={140} />;
    if (!isMissing) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState {...notFound}>
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }

  return <Screen header={<NavigationHeader title={title} />}>{renderPlaceholder()}</Screen>;
}
