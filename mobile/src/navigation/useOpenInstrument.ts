import { StackActions } from '@react-navigation/native';
import { useStackNavigation } from './routes';

/** Also works outside a screen, where the navigation object has no `push` method. */
export function useOpenInstrument(): (symbol: string) => void {
  const navigation = useStackNavigation();
  return (symbol) => navigation.dispatch(StackActions.push('StockDetail', { symbol }));
}
