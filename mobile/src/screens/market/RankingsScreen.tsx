import { useRankings } from '../../api/useRankings';
import { QueryContent } from '../../components/QueryContent';
import { Toolbar } from '../../components/Toolbar';
import type { ScreenProps } from '../../navigation/routes';
import { BoardChips } from './BoardChips';
import { NamedQuoteList } from './NamedQuoteList';
import { RankingOrderTabs } from './RankingOrderTabs';

const ROW_COUNT = 50;

export function RankingsScreen({ route, navigation }: ScreenProps<'Rankings'>) {
  const { params } = route;
  const rankingsQuery = useRankings(params.board, params.order, ROW_COUNT);

  return (
    <>
      <RankingOrderTabs
        order={params.order}
        onSelect={(order) => navigation.setParams({ order })}
      />
      <Toolbar>
        <BoardChips board={params.board} onSelect={(board) => navigation.setParams({ board })} />
      </Toolbar>
      <QueryContent query={rankingsQuery}>
        {({ items }) => <NamedQuoteList key={`${params.board} ${params.order}`} items={items} />}
      </QueryContent>
    </>
  );
}
