import { SeriesChart } from '../../components/charts/SeriesChart';
import { formatSignedNumber } from '../../format/numbers';
import { formatMonthDay } from './chipFlowColumns';

interface DailyChangeChartProps<Day> {
  title: string;
  days: Day[];
  getChange: (day: Day) => number | null;
}

export function DailyChangeChart<Day extends { date: string }>({
  title,
  days,
  getChange,
}: DailyChangeChartProps<Day>) {
  return (
    <SeriesChart
      title={title}
      type="bars"
      labels={days.map(formatMonthDay)}
      series={[{ color: 'priceUp', negativeColor: 'priceDown', values: days.map(getChange) }]}
      formatValue={(change) => formatSignedNumber(change, 0, 2)}
    />
  );
}
