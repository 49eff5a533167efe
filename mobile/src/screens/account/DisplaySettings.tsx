import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { settingsSchema } from '../../settings/settingsStore';
import { useSettings } from '../../settings/useSettings';

export function DisplaySettings() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();

  return (
    <Card>
      <FormField label={t('account.language')}>
        <ChipGroup
          isStretched
          options={settingsSchema.shape.language.options}
          selectedOption={settings.language}
          getLabel={(language) => t(`account.languages.${language}`)}
          onSelect={(language) => updateSettings({ language })}
        />
      </FormField>
      <FormField label={t('account.theme')}>
        <ChipGroup
          isStretched
          options={settingsSchema.shape.theme.options}
          selectedOption={settings.theme}
          getLabel={(theme) => t(`account.themes.${theme}`)}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </FormField>
      <FormField label={t('account.priceColors')}>
        <ChipGroup
          isStretched
          options={settingsSchema.shape.upColor.options}
          selectedOption={settings.upColor}
          getLabel={(upColor) => t(`account.upColors.${upColor}`)}
          onSelect={(upColor) => updateSettings({ upColor })}
        />
      </FormField>
    </Card>
  );
}
