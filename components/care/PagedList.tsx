import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

/** `limit` is one more than what is shown, which tells whether another page exists. */
export type Pagination = { limit: number; showMore: () => void };

export const usePagination = (pageSize: number): Pagination => {
  const [pageCount, setPageCount] = useState(1);
  return { limit: pageCount * pageSize + 1, showMore: () => setPageCount(pageCount + 1) };
};

type Props<Item> = { items: Item[]; pagination: Pagination; renderItem: (item: Item) => ReactNode };

export const PagedList = <Item,>({ items, pagination, renderItem }: Props<Item>) => {
  const { t } = useTranslation();
  return (
    <>
      {items.slice(0, pagination.limit - 1).map(renderItem)}
      {items.length >= pagination.limit && (
        <Button label={t('care.showMore')} variant="plain" onPress={pagination.showMore} />
      )}
    </>
  );
};
