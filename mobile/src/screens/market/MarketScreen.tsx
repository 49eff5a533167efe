import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextButton } from '../../components/TextButton';
import { useStackNavigation } from '../../navigation/routes';
import { IndexCard } from './IndexCard';
import { IndexStrip } from './IndexStrip';
import { RankingsSection } from './RankingsSection';
import { SectorsSection } from './SectorsSection';
import { ShortcutRow } from './ShortcutRow';

export function MarketScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <IndexStrip />
      <ScreenScrollView>
        <IndexCard />
        <ShortcutRow />
        <SectorsSection />
        <RankingsSection />
        <TextButton
          label={t('disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </ScreenScrollView>
    </>
  );
}
