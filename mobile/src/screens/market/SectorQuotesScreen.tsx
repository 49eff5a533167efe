import { useSectorQuotes } from '../../api/useSectorQuotes';
import { QueryContent } from '../../components/QueryContent';
import { Toolbar } from '../../components/Toolbar';
import type { ScreenProps } from '../../navigation/routes';
import { BoardChips } from './BoardChips';
import { NamedQuoteList } from './NamedQuoteList';

export function SectorQuotesScreen({ route, navigation }: ScreenProps<'SectorQuotes'>) {
  const { params } = route;
  const quotesQuery = useSectorQuotes(params.board, params.sector);

  return (
    <>
      <Toolbar>
        <BoardChips board={params.board} onSelect={(board) => navigation.setParams({ board })} />
      </Toolbar>
      <QueryContent query={quotesQuery}>
        {({ items }) => <NamedQuoteList key={params.board} items={items} />}
      </QueryContent>
    </>
  );
}
