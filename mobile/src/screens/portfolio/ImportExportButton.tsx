import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';

export function ImportExportButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={FileSpreadsheet}
      label={t('importExport.title')}
      onPress={() => navigation.navigate('ImportExport')}
    />
  );
}
