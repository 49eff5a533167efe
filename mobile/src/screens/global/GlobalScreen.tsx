import {
  globalCategorySchema,
  type GlobalCategory,
} from '@hongpan/core/globalMarkets/globalSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGlobalList } from '../../api/useGlobalList';
import { ChipGroup } from '../../components/ChipGroup';
import { QueryContent } from '../../components/QueryContent';
import { Toolbar } from '../../components/Toolbar';
import { GlobalList } from './GlobalList';

export function GlobalScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<GlobalCategory>('indices');
  const listQuery = useGlobalList(category);

  return (
    <>
      <Toolbar>
        <ChipGroup
          options={globalCategorySchema.options}
          selectedOption={category}
          getLabel={(option) => t(`global.categories.${option}`)}
          onSelect={setCategory}
        />
      </Toolbar>
      <QueryContent query={listQuery}>
        {(items) => <GlobalList key={category} items={items} nextPage={listQuery.nextPage} />}
      </QueryContent>
    </>
  );
}
