import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { MenuCard } from '../../components/MenuCard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/layout';
import { MONO_FONT } from '../../theme/typography';
import { useShowToast } from '../../toasts/useShowToast';
import { readPickedFile, type ImportSource } from './readPickedFile';
import { useExportCsv } from './useExportCsv';

interface ImportExportFormProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onPreview: (source: ImportSource) => void;
}

export function ImportExportForm({ pastedText, onChangeText, onPreview }: ImportExportFormProps) {
  const { t } = useTranslation();
  const { fileService } = useRuntime().services;
  const showToast = useShowToast();
  const exportCsv = useExportCsv();

  async function pickFile() {
    try {
      const file = await fileService.pickFile();
      if (file) onPreview(await readPickedFile(file));
    } catch {
      showToast({ message: t('importExport.openFailed') });
    }
  }

  return (
    <ScreenScrollView>
      <Section title={t('importExport.import')}>
        <MenuCard
          rows={[
            {
              icon: FolderOpen,
              title: t('importExport.pickFile'),
              hint: t('importExport.pickFileHint'),
              onPress: () => void pickFile(),
            },
          ]}
        />
      </Section>
      <Card>
        <FormField label={t('importExport.paste')}>
          <AppTextInput
            aria-label={t('importExport.paste')}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            placeholder={t('importExport.pasteExample')}
            value={pastedText}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </FormField>
        <Button
          label={t('importExport.preview')}
          isDisabled={pastedText.trim() === ''}
          onPress={() => onPreview({ text: pastedText })}
        />
        <AppText variant="caption" color="textHint">
          {t('importExport.formatHint')}
        </AppText>
      </Card>
      <Section title={t('importExport.export')}>
        <MenuCard
          rows={[
            {
              icon: Share,
              title: t('importExport.exportCsv'),
              hint: t('importExport.exportHint'),
              onPress: exportCsv,
            },
          ]}
        />
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 112,
    paddingVertical: SPACING.sm,
    fontFamily: MONO_FONT,
    fontSize: 14,
    textAlignVertical: 'top',
  },
});
