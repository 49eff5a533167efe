import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { createQueryOptions } from '@hongpan/mobile/src/api/useApiQuery';
import { AppText } from '@hongpan/mobile/src/components/AppText';
import { Button } from '@hongpan/mobile/src/components/Button';
import { Card } from '@hongpan/mobile/src/components/Card';
import { Section } from '@hongpan/mobile/src/components/Section';
import { TextField } from '@hongpan/mobile/src/components/TextField';
import { formatTime } from '@hongpan/mobile/src/format/times';
import { useRuntime } from '@hongpan/mobile/src/runtime/RuntimeContext';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

const statusSchema = z.object({ time: z.iso.datetime(), paused: z.boolean() });

const priceFormSchema = z.object({
  symbol: symbolSchema,
  last: z.coerce.number<string>().positive(),
});

/** Controls the dev server's fake feed and clock. */
export function MarketControls() {
  const { apiClient, queryClient } = useRuntime();
  const { data: status } = useQuery(
    createQueryOptions(apiClient, { path: '/dev/status', replySchema: statusSchema }),
  );
  const { mutate: sendCommand, error } = useMutation({
    mutationFn: (command: { path: string; body: object }) =>
      apiClient.sendRequest({ method: 'POST', ...command, replySchema: z.unknown() }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { symbol: '2330', last: '' },
  });
  const submitPrice = handleSubmit((body) => sendCommand({ path: '/dev/price', body }));
  const clockText = status ? formatTime(Date.parse(status.time), 'Asia/Taipei', 'MM/dd HH:mm') : '';

  return (
    <>
      {error && <AppText color="error">{error.message}</AppText>}
      <Section title="Fake feed">
        <Card>
          <TextField
            control={control}
            name="symbol"
            label="Symbol"
            errorMessage="Enter a symbol."
          />
          <TextField
            control={control}
            name="last"
            label="Price"
            inputMode="decimal"
            errorMessage="Enter a price above 0."
          />
          <Button label="Set the price" onPress={() => void submitPrice()} />
          <Button
            variant="secondary"
            label={status?.paused ? 'Resume the feed' : 'Pause the feed'}
            onPress={() => sendCommand({ path: '/dev/feed', body: { paused: !status?.paused } })}
          />
        </Card>
      </Section>
      <Section title={`Clock in Taipei ${clockText}`}>
        <Button
          variant="secondary"
          label="Advance to the next trading day"
          onPress={() => sendCommand({ path: '/dev/clock', body: { next_trading_day: true } })}
        />
      </Section>
    </>
  );
}
