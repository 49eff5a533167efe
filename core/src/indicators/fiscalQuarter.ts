import { calculateDifference, calculateMean, calculateSum, isKnown } from './arithmetic';
import type { BalanceField, FlowField, Statement } from './stockHistory';

const QUARTERS_PER_YEAR = 4;

function getQuarterIndex({ year, quarter }: Statement): number {
  return year * QUARTERS_PER_YEAR + quarter - 1;
}

/** Reads a company's year-to-date statements as of one quarter. A missing figure gives null. */
export class FiscalQuarter {
  private constructor(
    private readonly statementsByIndex: ReadonlyMap<number, Statement>,
    private readonly index: number,
  ) {}

  /** Returns the quarter of `statement`, by default the last of `statements`. */
  static fromStatements(statements: readonly Statement[], statement = statements.at(-1)) {
    return new FiscalQuarter(
      new Map(statements.map((entry) => [getQuarterIndex(entry), entry])),
      statement ? getQuarterIndex(statement) : 0,
    );
  }

  subtractQuarters(quarterCount: number): FiscalQuarter {
    return new FiscalQuarter(this.statementsByIndex, this.index - quarterCount);
  }

  subtractYears(yearCount: number): FiscalQuarter {
    return this.subtractQuarters(yearCount * QUARTERS_PER_YEAR);
  }

  /** Goes back less than a year to a quarter that has `field`, which some sources give yearly. */
  findQuarterWith(field: FlowField | BalanceField): FiscalQuarter {
    const quarters = [0, 1, 2, 3].map((quarterCount) => this.subtractQuarters(quarterCount));
    return quarters.find((quarter) => isKnown(quarter.getValue(field))) ?? this;
  }

  /** Returns a balance, or a year-to-date flow. */
  getValue(field: FlowField | BalanceField): number | null {
    return this.statementsByIndex.get(this.index)?.[field] ?? null;
  }

  /** Averages the balance with that of a year earlier, where that is stored. */
  getAverageBalance(field: BalanceField): number | null {
    const balance = this.getValue(field);
    return calculateMean([balance, this.subtractYears(1).getValue(field) ?? balance]);
  }

  /** Returns the flow of this quarter alone. */
  getQuarterFlow(field: FlowField): number | null {
    const earlierFlow =
      this.getQuarterNumber() === 1 ? 0 : this.subtractQuarters(1).getValue(field);
    return calculateDifference(this.getValue(field), earlierFlow);
  }

  /** Returns the flow of the four quarters that end with this one. */
  getTrailingFlow(field: FlowField): number | null {
    if (this.getQuarterNumber() === QUARTERS_PER_YEAR) return this.getValue(field);

    const restOfLastYear = calculateDifference(
      this.subtractQuarters(this.getQuarterNumber()).getValue(field),
      this.subtractYears(1).getValue(field),
    );
    return calculateSum([this.getValue(field), restOfLastYear]);
  }

  private getQuarterNumber(): number {
    return (this.index % QUARTERS_PER_YEAR) + 1;
  }
}
