import type { ServerContext } from '../serverContext';
import { registerCompanyRoutes } from './companyRoutes';
import { registerDataDateRoutes } from './dataDateRoutes';
import { IndicatorCache } from './indicatorCache';
import { registerIndicatorRoutes } from './indicatorRoutes';
import { registerStrategyRoutes } from './strategyRoutes';

export function registerResearchRoutes(context: ServerContext): void {
  const indicators = context.cacheReloader.addCache(new IndicatorCache(context));
  registerIndicatorRoutes(context, indicators);
  registerCompanyRoutes(context, indicators);
  registerDataDateRoutes(context, indicators);
  registerStrategyRoutes(context);
}
