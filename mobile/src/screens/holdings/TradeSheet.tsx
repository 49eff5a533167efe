import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { QUANTITY_UNITS } from '@hongpan/core/markets/lots';
import {
  calculateTradeAmount,
  createTradeMutation,
  createTradeRemoval,
  type Trade,
  type TradeSide,
} from '@hongpan/core/watchlists/trades';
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
import { formatExactAmount } from '../../format/money';
import { formatNumber } from '../../format/numbers';
import { DEVICE_TIME_ZONE, formatTime } from '../../format/times';
import { useInstrument } from '../../quotes/quoteHooks';
import { useServerClock } from '../../quotes/useMarketStatus';
import { useSymbolName } from '../../quotes/useSymbolName';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import { useRemoveWithUndo } from '../../watchlists/useRemoveWithUndo';
import {
  convertToFormValues,
  createTradeFormSchema,
  getTradingUnit,
  type TradeFields,
} from './tradeForm';
import { InstrumentChips } from './InstrumentChips';
import { useCheckSale } from './useCheckSale';

interface TradeSheetProps {
  side: TradeSide;
  groupId: string;
  initialSymbol: string;
  /** The instruments to choose from for a new row. */
  instruments?: Instrument[];
  /** The row to edit. Without it, the sheet adds one. */
  trade?: Trade;
  onSaved?: (symbol: string) => void;
  onClose: () => void;
}

export function TradeSheet({
  side,
  groupId,
  initialSymbol,
  instruments = [],
  trade,
  onSaved,
  onClose,
}: TradeSheetProps) {
  const { t } = useTranslation();
  const editWatchlists = useEditWatchlists();
  const removeWithUndo = useRemoveWithUndo();
  const [symbol, setSymbol] = useState(initialSymbol);
  const instrument = useInstrument(symbol);
  const name = useSymbolName(symbol);
  const checkSale = useCheckSale(groupId, symbol);
  const itemKey = { group_id: groupId, symbol };
  const today = formatTime(useServerClock().getTime(), DEVICE_TIME_ZONE, 'yyyy-MM-dd');

  const hasLots = getTradingUnit(instrument) === 'lots';
  const emptyValues = { quantity: '', unit: getTradingUnit(instrument), price: '', date: today };
  const schema = createTradeFormSchema(today);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: trade ? convertToFormValues(trade, hasLots) : emptyValues,
    resolver: zodResolver(schema),
  });
  const { field: unitField } = useController({ control, name: 'unit' });
  const validFields = schema.safeParse(useWatch({ control })).data;

  function selectInstrument(newInstrument: Instrument) {
    setSymbol(newInstrument.symbol);
    const newUnit = getTradingUnit(newInstrument);
    if (newUnit !== getTradingUnit(instrument)) unitField.onChange(newUnit);
  }

  function saveTrade(fields: TradeFields) {
    const newTrade = { ...fields, side, id: trade?.id ?? randomUUID() };
    const message = side === 'sell' ? checkSale(newTrade) : null;
    if (message) {
      setError('quantity', { type: 'submit', message });
    } else if (editWatchlists(createTradeMutation(trade ? 'update' : 'add', itemKey, newTrade))) {
      onClose();
      onSaved?.(symbol);
    }
  }

  function removeTrade(savedTrade: Trade) {
    onClose();
    removeWithUndo(createTradeRemoval(itemKey, savedTrade), t(`holdings.forms.${side}.removed`));
  }

  return (
    <FormSheet
      title={t(`holdings.forms.${side}.${trade ? 'editTitle' : 'addTitle'}`, { name })}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={() => void handleSubmit(saveTrade)()}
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
        autoFocus={!trade}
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
        name="price"
        label={t(`holdings.forms.${side}.price`)}
        errorMessage={t('holdings.amountInvalid')}
        isFigure
        inputMode="decimal"
        accessory={<AppText color="textSecondary">{instrument?.currency}</AppText>}
      />
      <DateField
        control={control}
        name="date"
        label={t(`holdings.forms.${side}.date`)}
        errorMessage={t('holdings.dateInvalid')}
        maxDate={today}
      />
      <KeyValueRow
        label={
          validFields
            ? t(`holdings.forms.${side}.totalOfShares`, {
                shares: formatExactAmount(validFields.shares),
              })
            : t(`holdings.forms.${side}.total`)
        }
        value={formatNumber(validFields && calculateTradeAmount(validFields).toNumber(), 0, 2)}
      />
      {trade && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t(`holdings.forms.${side}.delete`)}
          onPress={() => removeTrade(trade)}
        />
      )}
    </FormSheet>
  );
}
