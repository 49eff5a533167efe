import type { Comparison, ComparisonItem } from '@hongpan/core/research/indicatorSchemas';
import { useTranslation } from 'react-i18next';
import { useComparison } from '../../api/useComparison';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { QueryContent } from '../../components/QueryContent';
import { DataDatesNote } from '../../components/research/DataDatesNote';
import { listIndicatorSections } from '../../components/research/indicatorLists';
import { formatIndicatorValue, getIndicatorColor, getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { ComparisonRow } from './ComparisonRow';
import { findBetterIndex } from './findBetterIndex';
import { LockedFields } from './LockedFields';

export function ComparisonTable({ symbols }: { symbols: string[] }) {
  const comparisonQuery = useComparison(symbols);
  return (
    <QueryContent query={comparisonQuery}>
      {(comparison) => (
        <>
          <Card isPadded={false}>
            <ComparisonFields {...comparison} />
          </Card>
          {comparison.instruments.map(({ symbol, currency, as_of }) => (
            <DataDatesNote key={symbol} prefix={`${symbol} (${currency})`} dates={as_of} />
          ))}
        </>
      )}
    </QueryContent>
  );
}

function ComparisonFields({ instruments, items }: Comparison) {
  const { t } = useTranslation();
  const unlockedItems = items.filter((item) => item.values !== null);
  if (unlockedItems.length < items.length) {
    return (
      <>
        <FieldGroup title={t('compare.basics')} instruments={instruments} items={unlockedItems} />
        <LockedFields fieldCount={items.length - unlockedItems.length} />
      </>
    );
  }

  const leadCounts = instruments.map(
    (_, index) => items.filter((item) => findBetterIndex(item) === index).length,
  );
  return (
    <>
      <ComparisonRow
        label={t('compare.leadCount')}
        cells={leadCounts.map((count) => ({
          text: String(count),
          isBetter: count > Math.min(...leadCounts),
        }))}
      />
      {listIndicatorSections(items).map((section) => (
        <FieldGroup
          key={section.group}
          title={t(`research.groups.${section.group}`)}
          instruments={instruments}
          items={section.items}
        />
      ))}
    </>
  );
}

function FieldGroup({ title, instruments, items }: Comparison & { title: string }) {
  const language = useLanguage();

  function renderField(item: ComparisonItem) {
    const cells = instruments.map((instrument, index) => ({
      text: formatIndicatorValue(item.key, item.values?.[index], instrument, language),
      color: getIndicatorColor(item.key, item.values?.[index]),
      isBetter: findBetterIndex(item) === index,
    }));
    return (
      <ComparisonRow
        testID="comparison-field"
        label={getIndicatorName(item.key, language)}
        cells={cells}
      />
    );
  }

  return (
    <>
      <ComparisonRow
        isHeader
        label={title}
        cells={instruments.map(({ symbol }) => ({ text: symbol, color: 'textSecondary' }))}
      />
      <DividedRows items={items} getKey={(item) => item.key} renderRow={renderField} />
    </>
  );
}
