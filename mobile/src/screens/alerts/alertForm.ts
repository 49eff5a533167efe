import { isPercentType } from '@hongpan/core/alerts/alertConditions';
import {
  alertRuleSchema,
  alertTypeSchema,
  type AlertRule,
  type AlertType,
} from '@hongpan/core/alerts/alertSchemas';
import { parseTypedNumber } from '@hongpan/core/numbers/parseTypedNumber';
import Big from 'big.js';
import { z } from 'zod';

/** A price and a percentage have a field each, so that a change of type never reinterprets one. */
export function getValueFieldName(type: AlertType): 'percent' | 'price' {
  return isPercentType(type) ? 'percent' : 'price';
}

/** Converts the form's text to the rule that the server accepts. */
export const alertFormSchema = z
  .object({ symbol: z.string(), type: alertTypeSchema, price: z.string(), percent: z.string() })
  .transform((fields, context) => {
    const fieldName = getValueFieldName(fields.type);
    const rule = alertRuleSchema.safeParse({
      ...fields,
      value: parseTypedNumber(fields[fieldName]),
    });
    if (rule.success) return rule.data;

    context.addIssue({ code: 'custom', path: [fieldName] });
    return z.NEVER;
  });
export type AlertFormValues = z.input<typeof alertFormSchema>;

export function createEmptyFormValues(symbol: string): AlertFormValues {
  return { symbol, type: 'above', price: '', percent: '' };
}

export function convertToFormValues({ symbol, type, value }: AlertRule): AlertFormValues {
  const valueText = new Big(value).toFixed();
  return { ...createEmptyFormValues(symbol), type, [getValueFieldName(type)]: valueText };
}
