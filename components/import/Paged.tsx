import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { importCopy as copy } from '@/constants/copy/imports';

const PAGE = 30;

interface Props<Item> {
  items: readonly Item[];
  atFirst?: number;
  children: (item: Item, index: number) => ReactElement;
}

/** The start of a list that may have thousands of entries. */
export function Paged<Item>({ items, atFirst = PAGE, children }: Props<Item>): ReactElement {
  const [count, setCount] = useState(atFirst);
  return (
    <>
      {items.slice(0, count).map(children)}
      {count < items.length && (
        <Button kind="plain" label={copy.showMore} onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}
