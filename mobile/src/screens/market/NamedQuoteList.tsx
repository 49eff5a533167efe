import type { NamedQuote } from '@hongpan/core/quotes/quoteSchemas';
import { NoQuotesState } from '../../components/quotes/NoQuotesState';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { ScreenList } from '../../components/ScreenList';
import { useQuoteSubscription } from '../../quotes/quoteHooks';

export function NamedQuoteList({ items }: { items: NamedQuote[] }) {
  useQuoteSubscription(items.map((item) => item.symbol));
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.symbol}
      renderItem={({ item }) => <QuoteRow instrument={item} initialQuote={item} />}
      ListEmptyComponent={NoQuotesState}
    />
  );
}
