import { Card } from './Card';
import { DividedRows } from './DividedRows';
import { MenuRow, type MenuRowProps } from './MenuRow';

export function MenuCard({ rows }: { rows: MenuRowProps[] }) {
  return (
    <Card isPadded={false}>
      <DividedRows
        items={rows}
        getKey={(row) => row.title}
        renderRow={(row) => <MenuRow {...row} />}
      />
    </Card>
  );
}
