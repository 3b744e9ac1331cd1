import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../api/connectivity';
import { Button } from './button';

interface NextPageButtonProps {
  query: UseInfiniteQueryResult;
  label?: string;
}

/** Pages a list that is part of a longer screen, where `PagedList` cannot be used. Renders nothing after the last page. */
export function NextPageButton({ query, label = 'Show more' }: NextPageButtonProps): ReactNode {
  const isOnline = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={query.isFetchNextPageError ? "Couldn't load more. Retry" : label}
      isBusy={query.isFetchingNextPage}
      disabled={!isOnline}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
