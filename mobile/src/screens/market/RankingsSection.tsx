import type { Board } from '@hongpan/core/markets/marketSchemas';
import type { RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRankings } from '../../api/useRankings';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { Divider } from '../../components/Divider';
import { QueryContent } from '../../components/QueryContent';
import { NoQuotesState } from '../../components/quotes/NoQuotesState';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useStackNavigation } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { BoardChips } from './BoardChips';
import { RankingOrderTabs } from './RankingOrderTabs';

const ROW_COUNT = 10;

export function RankingsSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [board, setBoard] = useState<Board>('listed');
  const [order, setOrder] = useState<RankingOrder>('volume');
  const rankingsQuery = useRankings(board, order, ROW_COUNT);
  useQuoteSubscription(rankingsQuery.data?.items.map((item) => item.symbol) ?? []);

  return (
    <Section
      title={t('market.rankings')}
      accessory={<BoardChips board={board} onSelect={setBoard} />}
    >
      <Card isPadded={false}>
        <RankingOrderTabs order={order} onSelect={setOrder} />
        <QueryContent query={rankingsQuery} skeleton={<SkeletonRows rowCount={ROW_COUNT} />}>
          {({ items }) =>
            items.length === 0 ? (
              <NoQuotesState />
            ) : (
              <DividedRows
                items={items}
                getKey={(item) => item.symbol}
                renderRow={(item) => <QuoteRow instrument={item} initialQuote={item} />}
              />
            )
          }
        </QueryContent>
        <Divider />
        <TextButton
          label={t('market.fullRanking')}
          onPress={() => navigation.navigate('Rankings', { board, order })}
        />
      </Card>
    </Section>
  );
}
