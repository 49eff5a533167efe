import { Fragment, type ReactNode } from 'react';
import { Divider } from './Divider';

interface DividedRowsProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A short list inside a card. A long one belongs in `ScreenList`. */
export function DividedRows<Item>({ items, getKey, renderRow }: DividedRowsProps<Item>) {
  return items.map((item, index) => (
    <Fragment key={getKey(item)}>
      {index > 0 && <Divider />}
      {renderRow(item)}
    </Fragment>
  ));
}
