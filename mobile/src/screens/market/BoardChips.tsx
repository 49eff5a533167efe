import { BOARD_MARKETS, boardSchema, type Board } from '@hongpan/core/markets/marketSchemas';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';

export function BoardChips({
  board,
  onSelect,
}: {
  board: Board;
  onSelect: (board: Board) => void;
}) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      options={boardSchema.options}
      selectedOption={board}
      getLabel={(option) => t(`quote.markets.${BOARD_MARKETS[option]}`)}
      onSelect={onSelect}
    />
  );
}
