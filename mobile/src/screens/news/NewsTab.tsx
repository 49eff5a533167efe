import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { useNews } from '../../api/useNews';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { Divider } from '../../components/Divider';
import { QueryContent } from '../../components/QueryContent';
import { TextButton } from '../../components/TextButton';
import { useStackNavigation } from '../../navigation/routes';
import { NewsRow } from './NewsRow';
import { NoNewsState } from './NoNewsState';

const ROW_COUNT = 10;

/** The news tab of Stock detail. */
export function NewsTab({ instrument: { symbol } }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const newsQuery = useNews(symbol);

  return (
    <Card isPadded={false}>
      <QueryContent query={newsQuery}>
        {(items) => (
          <>
            {items.length === 0 && <NoNewsState />}
            <DividedRows
              items={items.slice(0, ROW_COUNT)}
              getKey={(item) => item.id}
              renderRow={(item) => <NewsRow item={item} />}
            />
            {items.length > ROW_COUNT && (
              <>
                <Divider />
                <TextButton
                  label={t('news.more')}
                  onPress={() => navigation.navigate('SymbolNews', { symbol })}
                />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Card>
  );
}
