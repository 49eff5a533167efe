import type { User } from '@hongpan/core/auth/authSchemas';
import type { TFunction } from 'i18next';
import { DEVICE_TIME_ZONE, formatTime } from '../format/times';

/** Returns "Free", "VIP until 2026/09/25" or "VIP ended 2026/09/25". */
export function describeSubscription({ tier, vip_expires_at }: User, t: TFunction): string {
  if (vip_expires_at === null) return t('paywall.free');

  const date = formatTime(Date.parse(vip_expires_at), DEVICE_TIME_ZONE, 'yyyy/MM/dd');
  return t(tier === 'vip' ? 'paywall.vipUntil' : 'paywall.vipEnded', { date });
}
