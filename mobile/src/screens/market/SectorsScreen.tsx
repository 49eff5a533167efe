import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/routes';
import { BoardChips } from './BoardChips';
import { SectorTiles } from './SectorTiles';

export function SectorsScreen({ route, navigation }: ScreenProps<'Sectors'>) {
  return (
    <ScreenScrollView>
      <BoardChips
        board={route.params.board}
        onSelect={(board) => navigation.setParams({ board })}
      />
      <SectorTiles board={route.params.board} />
    </ScreenScrollView>
  );
}
