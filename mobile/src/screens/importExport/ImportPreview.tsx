import { readImportText } from '@hongpan/core/csv/readImportText';
import { QUANTITY_UNITS, type QuantityUnit } from '@hongpan/core/markets/lots';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportLookup } from '../../api/useImportLookup';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { QueryContent } from '../../components/QueryContent';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { ImportPlanList, type ImportPlanListProps } from './ImportPlanList';
import type { ImportSource } from './readPickedFile';

interface ImportPreviewProps {
  source: ImportSource;
  onCancel: () => void;
  onSaved: () => void;
}

/** Shows what importing `source` would do. Nothing is saved until the user confirms. */
export function ImportPreview({ source, onCancel, onSaved }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { today } = useActionHistories();
  const [quantityUnit, setQuantityUnit] = useState<QuantityUnit>('shares');
  const result = useMemo(
    () => ('text' in source ? readImportText(source.text, { today, quantityUnit }) : source),
    [source, today, quantityUnit],
  );

  if ('fileProblem' in result) {
    return (
      <EmptyState
        icon={FileX}
        title={t('importExport.unreadable')}
        hint={t(`importExport.fileProblems.${result.fileProblem}`)}
        action={{ label: t('common.back'), onPress: onCancel }}
      />
    );
  }
  return (
    <CheckedRows rows={result.rows} onCancel={onCancel} onSaved={onSaved}>
      {result.needsUnit && (
        <FormField label={t('importExport.quantityUnit')}>
          <ChipGroup
            options={QUANTITY_UNITS}
            selectedOption={quantityUnit}
            getLabel={(unit) => t(`holdings.units.${unit}`)}
            onSelect={setQuantityUnit}
          />
        </FormField>
      )}
    </CheckedRows>
  );
}

function CheckedRows(props: Omit<ImportPlanListProps, 'lookup'>) {
  const lookupQuery = useImportLookup(props.rows);
  return (
    <QueryContent query={lookupQuery}>
      {(lookup) => <ImportPlanList {...props} lookup={lookup} />}
    </QueryContent>
  );
}
