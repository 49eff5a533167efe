import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { UnsavedChangesGuard } from '../../navigation/UnsavedChangesGuard';
import { ImportExportForm } from './ImportExportForm';
import { ImportPreview } from './ImportPreview';
import type { ImportSource } from './readPickedFile';

export function ImportExportScreen({ navigation }: ScreenProps<'ImportExport'>) {
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // The guard allows the removal only once it has rendered without unsaved changes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      {source ? (
        <ImportPreview
          source={source}
          onCancel={() => setSource(null)}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <ImportExportForm
          pastedText={pastedText}
          onChangeText={setPastedText}
          onPreview={setSource}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={pastedText.trim() !== '' && !isSaved} />
    </>
  );
}
