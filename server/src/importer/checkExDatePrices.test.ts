import { expect, test } from 'vitest';
import { createJsonReport } from '../../test/importFixtures';
import { checkExDatePrices, hasSameReference } from './checkExDatePrices';

const PRICE_HEADER =
  '除權息日期|代號|除權息前收盤價|除權息參考價|漲停價|跌停價|開始交易基準價|減除股利參考價';

test("counts all new shares in an OTC subscription, not only the holders' part", () => {
  const text = createJsonReport(
    `${PRICE_HEADER}|現金股利|每仟股無償配股|現金增資股數|現金增資認購價|原股東認購股數|按持股比例仟股認購`,
    '115/07/01|5678|100|90|110|81|100|100|0|0|1000|50|800|200',
  );

  const [check] = checkExDatePrices(text);

  expect(check.computed).toEqual({ reference_price: 100, upper_limit: 110, lower_limit: 81 });
});

test('finds the row whose published reference differs from the formula', () => {
  const text = createJsonReport(
    `${PRICE_HEADER}|權/息|權值+息值`,
    '115/07/01|1234|21|20|22|18|20|20|息|1',
    '115/07/01|2345|21|20|22|18|20.5|20|息|1',
  );

  expect(checkExDatePrices(text).map(hasSameReference)).toEqual([true, false]);
});
