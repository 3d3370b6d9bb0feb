import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ScreenList from '../ScreenList';

interface PagedListProps<Item> extends ComponentProps<typeof ScreenList<Item>> {
  query: UseInfiniteQueryResult;
}

/** Loads the next page near the end of the list. After a failure, its footer button retries. */
export default function PagedList<Item>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <ScreenList
      onEndReached={query.isFetchNextPageError ? undefined : fetchNextPage}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={t(query.isFetchNextPageError ? 'common.tryAgain' : 'common.showMore')}
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={fetchNextPage}
          />
        ) : null
      }
      {...listProps}
    />
  );
}
