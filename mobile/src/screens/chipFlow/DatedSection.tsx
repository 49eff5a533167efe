import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { formatDate } from '../../format/times';

interface DatedSectionProps extends PropsWithChildren {
  title: string;
  days: { date: string }[];
}

/** A section that names the latest of `days`, since the three reports can end on different dates. */
export function DatedSection({ title, days, children }: DatedSectionProps) {
  const { t } = useTranslation();
  const dateNote = (
    <AppText variant="caption" color="textHint">
      {t('chipFlow.asOf', { date: formatDate(days.at(-1)?.date) })}
    </AppText>
  );

  return (
    <Section title={title} accessory={dateNote}>
      {children}
    </Section>
  );
}
