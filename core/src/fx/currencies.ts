import type { Currency } from './fxSchemas';

/** In the order that Taiwanese users look for them. */
const CURRENCIES: Currency[] = [
  { code: 'TWD', name: '新台幣', name_en: 'Taiwan Dollar', decimals: 2 },
  { code: 'USD', name: '美元', name_en: 'US Dollar', decimals: 2 },
  { code: 'JPY', name: '日圓', name_en: 'Japanese Yen', decimals: 0 },
  { code: 'EUR', name: '歐元', name_en: 'Euro', decimals: 2 },
  { code: 'CNY', name: '人民幣', name_en: 'Chinese Yuan', decimals: 2 },
  { code: 'HKD', name: '港幣', name_en: 'Hong Kong Dollar', decimals: 2 },
  { code: 'KRW', name: '韓元', name_en: 'Korean Won', decimals: 0 },
  { code: 'GBP', name: '英鎊', name_en: 'British Pound', decimals: 2 },
  { code: 'AUD', name: '澳幣', name_en: 'Australian Dollar', decimals: 2 },
  { code: 'CAD', name: '加幣', name_en: 'Canadian Dollar', decimals: 2 },
  { code: 'SGD', name: '新加坡幣', name_en: 'Singapore Dollar', decimals: 2 },
  { code: 'CHF', name: '瑞士法郎', name_en: 'Swiss Franc', decimals: 2 },
  { code: 'NZD', name: '紐幣', name_en: 'New Zealand Dollar', decimals: 2 },
  { code: 'THB', name: '泰銖', name_en: 'Thai Baht', decimals: 2 },
  { code: 'VND', name: '越南盾', name_en: 'Vietnamese Dong', decimals: 0 },
  { code: 'MYR', name: '馬來西亞令吉', name_en: 'Malaysian Ringgit', decimals: 2 },
  { code: 'PHP', name: '菲律賓披索', name_en: 'Philippine Peso', decimals: 2 },
  { code: 'IDR', name: '印尼盾', name_en: 'Indonesian Rupiah', decimals: 0 },
  { code: 'ZAR', name: '南非幣', name_en: 'South African Rand', decimals: 2 },
  { code: 'SEK', name: '瑞典克朗', name_en: 'Swedish Krona', decimals: 2 },
  { code: 'INR', name: '印度盧比', name_en: 'Indian Rupee', decimals: 2 },
  { code: 'MOP', name: '澳門幣', name_en: 'Macanese Pataca', decimals: 2 },
  { code: 'MXN', name: '墨西哥披索', name_en: 'Mexican Peso', decimals: 2 },
];

/** The code stands in for the names of a currency that is not in the table. */
export function getCurrency(code: string): Currency {
  const currency = CURRENCIES.find((candidate) => candidate.code === code);
  return currency ?? { code, name: code, name_en: code, decimals: 2 };
}

/** Returns the distinct `codes` in the table's order, followed by any others alphabetically. */
export function sortCurrencyCodes(codes: readonly string[]): string[] {
  const tableCodes = CURRENCIES.map(({ code }) => code).filter((code) => codes.includes(code));
  return [...new Set([...tableCodes, ...[...codes].sort()])];
}
