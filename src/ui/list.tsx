import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { LIST_BASICS } from './list-basics';

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, as it should for a new search. */
  resetKey?: string;
}

/** A screen's content when it can be long. Rows are recycled, so they must keep no state. */
export function List<Item>({ resetKey, ...props }: ListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={list}
      {...LIST_BASICS}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
