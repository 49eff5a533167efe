import type { ScreenProps } from '../../navigation/routes';
import { PagedNews } from './PagedNews';

export function SymbolNewsScreen({ route }: ScreenProps<'SymbolNews'>) {
  return <PagedNews symbol={route.params.symbol} />;
}
