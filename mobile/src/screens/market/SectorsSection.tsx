import type { Board } from '@hongpan/core/markets/marketSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useStackNavigation } from '../../navigation/routes';
import { BoardChips } from './BoardChips';
import { SectorTiles } from './SectorTiles';

export function SectorsSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [board, setBoard] = useState<Board>('listed');

  return (
    <Section
      title={t('market.sectors')}
      accessory={<BoardChips board={board} onSelect={setBoard} />}
    >
      <SectorTiles board={board} maxTileCount={6} />
      <TextButton
        label={t('market.allSectors')}
        onPress={() => navigation.navigate('Sectors', { board })}
      />
    </Section>
  );
}
