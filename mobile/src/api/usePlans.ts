import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';

export function usePlans() {
  const { billingService } = useRuntime();
  return useQuery({ queryKey: ['plans'], queryFn: () => billingService.getPlans() });
}
