import { useStackNavigation } from './routes';

export function useOpenInstrument(): (symbol: string) => void {
  const navigation = useStackNavigation();
  return (symbol) => navigation.push('StockDetail', { symbol });
}
