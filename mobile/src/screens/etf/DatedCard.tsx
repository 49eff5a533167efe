import type { PropsWithChildren } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatDate } from '../../format/times';

interface DatedCardProps extends PropsWithChildren {
  title: string;
  date: string | null;
}

/** A card of figures under its title and the date that they are from. */
export function DatedCard({ title, date, children }: DatedCardProps) {
  const dateLabel = date !== null && (
    <AppText variant="figureCaption" color="textHint">
      {formatDate(date)}
    </AppText>
  );
  return (
    <Section title={title} accessory={dateLabel}>
      <Card>{children}</Card>
    </Section>
  );
}
