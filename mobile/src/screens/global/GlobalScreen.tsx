import type { GlobalCategory } from '@hongpan/core/globalMarkets/globalSchemas';
import { useState } from 'react';
import { useGlobalList } from '../../api/useGlobalList';
import { QueryContent } from '../../components/QueryContent';
import { Toolbar } from '../../components/Toolbar';
import { CategoryChips } from './CategoryChips';
import { GlobalList } from './GlobalList';

export function GlobalScreen() {
  const [category, setCategory] = useState<GlobalCategory>('indices');
  const listQuery = useGlobalList(category);

  return (
    <>
      <Toolbar>
        <CategoryChips category={category} onSelect={setCategory} />
      </Toolbar>
      <QueryContent query={listQuery}>
        {(items) => <GlobalList key={category} items={items} nextPage={listQuery.nextPage} />}
      </QueryContent>
    </>
  );
}
