import { AppText } from '../../components/AppText';
import { DEVICE_TIME_ZONE, formatTimestamp } from '../../format/times';
import { useServerClock } from '../../quotes/useMarketStatus';

export function FiringTime({ timestamp }: { timestamp: string }) {
  const clock = useServerClock();
  return (
    <AppText variant="figureCaption" color="textSecondary">
      {formatTimestamp(Date.parse(timestamp), clock.getTime(), DEVICE_TIME_ZONE)}
    </AppText>
  );
}
