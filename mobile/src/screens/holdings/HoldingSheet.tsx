import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { calculatePosition } from '@hongpan/core/watchlists/holdingProfit';
import type { Holding, HoldingFields } from '@hongpan/core/watchlists/watchlistSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatNumber } from '../../format/numbers';
import { DEVICE_TIME_ZONE, formatTime } from '../../format/times';
import { useInstrument } from '../../quotes/quoteHooks';
import { useServerClock } from '../../quotes/useMarketStatus';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import { useRemoveWithUndo } from '../../watchlists/useRemoveWithUndo';
import { useSymbolName } from '../../watchlists/useSymbolName';
import { formatTypedAmount } from './formatHoldings';
import {
  convertToFormValues,
  createHoldingFormSchema,
  getTradingUnit,
  QUANTITY_UNITS,
} from './holdingForm';
import { InstrumentChips } from './InstrumentChips';

interface HoldingSheetProps {
  groupId: string;
  initialSymbol: string;
  /** The instruments to choose from for a new row. */
  instruments?: Instrument[];
  /** The row to edit. Without it, the sheet adds one. */
  holding?: Holding;
  onSaved?: () => void;
  onClose: () => void;
}

export function HoldingSheet({
  groupId,
  initialSymbol,
  instruments = [],
  holding,
  onSaved,
  onClose,
}: HoldingSheetProps) {
  const { t } = useTranslation();
  const editWatchlists = useEditWatchlists();
  const removeWithUndo = useRemoveWithUndo();
  const [symbol, setSymbol] = useState(initialSymbol);
  const instrument = useInstrument(symbol);
  const name = useSymbolName(symbol);
  const today = formatTime(useServerClock().getTime(), DEVICE_TIME_ZONE, 'yyyy-MM-dd');

  const hasLots = getTradingUnit(instrument) === 'lots';
  const emptyValues = {
    quantity: '',
    unit: getTradingUnit(instrument),
    cost_price: '',
    bought_on: today,
  };
  const schema = createHoldingFormSchema(today);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: holding ? convertToFormValues(holding, hasLots) : emptyValues,
    resolver: zodResolver(schema),
  });
  const { field: unitField } = useController({ control, name: 'unit' });
  const validFields = schema.safeParse(useWatch({ control })).data;

  function selectInstrument(newInstrument: Instrument) {
    setSymbol(newInstrument.symbol);
    const newUnit = getTradingUnit(newInstrument);
    if (newUnit !== getTradingUnit(instrument)) unitField.onChange(newUnit);
  }

  function saveHolding(fields: HoldingFields) {
    const isSaved = editWatchlists({
      type: holding ? 'update_holding' : 'add_holding',
      group_id: groupId,
      symbol,
      holding_id: holding?.id ?? randomUUID(),
      ...fields,
    });
    if (!isSaved) return;
    onClose();
    onSaved?.();
  }

  function removeHolding(holding_id: string) {
    onClose();
    removeWithUndo(
      { type: 'remove_holding', group_id: groupId, symbol, holding_id },
      t('holdings.removed'),
    );
  }

  return (
    <FormSheet
      title={t(holding ? 'holdings.editTitle' : 'holdings.addTitle', { name })}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={() => void handleSubmit(saveHolding)()}
      onClose={onClose}
    >
      {instruments.length > 1 && (
        <InstrumentChips
          instruments={instruments}
          selectedSymbol={symbol}
          onSelect={selectInstrument}
        />
      )}
      <TextField
        control={control}
        name="quantity"
        label={t('holdings.quantity')}
        errorMessage={t('holdings.amountInvalid')}
        isFigure
        inputMode="decimal"
        autoFocus={!holding}
        accessory={
          hasLots ? (
            <ChipGroup
              options={QUANTITY_UNITS}
              selectedOption={unitField.value}
              getLabel={(unit) => t(`holdings.units.${unit}`)}
              onSelect={unitField.onChange}
            />
          ) : (
            <AppText color="textSecondary">{t('holdings.units.shares')}</AppText>
          )
        }
      />
      <TextField
        control={control}
        name="cost_price"
        label={t('holdings.costPrice')}
        errorMessage={t('holdings.amountInvalid')}
        isFigure
        inputMode="decimal"
        accessory={<AppText color="textSecondary">{instrument?.currency}</AppText>}
      />
      <DateField
        control={control}
        name="bought_on"
        label={t('holdings.boughtOn')}
        errorMessage={t('holdings.dateInvalid')}
        maxDate={today}
      />
      <KeyValueRow
        label={
          validFields
            ? t('holdings.costOfShares', { shares: formatTypedAmount(validFields.shares) })
            : t('holdings.totalCost')
        }
        value={formatNumber(validFields && calculatePosition([validFields]).cost, 0, 2)}
      />
      {holding && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('holdings.delete')}
          onPress={() => removeHolding(holding.id)}
        />
      )}
    </FormSheet>
  );
}
