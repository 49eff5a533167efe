import { memo } from 'react';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { Touchable } from '../Touchable';
import { QuoteSummary, type QuoteSummaryProps } from './QuoteSummary';

/** A live row that opens its instrument. Its list subscribes to the symbol. */
export const QuoteRow = memo(function QuoteRow(props: QuoteSummaryProps) {
  const openInstrument = useOpenInstrument();
  return (
    <Touchable onPress={() => openInstrument(props.instrument.symbol)}>
      <QuoteSummary {...props} />
    </Touchable>
  );
});
