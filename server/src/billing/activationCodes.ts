import type { PlanId } from '@hongpan/core/billing/billingSchemas';
import { randomInt } from 'node:crypto';
import { hashSecret } from '../auth/hashes';
import type { Queryable } from '../database/pool';
import type { ReceiptVerifier } from './receiptVerifier';

// 32 characters, without 0, 1, I and O, which are easily misread. A code has 80 random bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_TEMPLATE = 'XXXX-XXXX-XXXX-XXXX';

function generateCode(): string {
  return CODE_TEMPLATE.replaceAll('X', () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)));
}

/** Case, character width, spaces and hyphens do not change the hash. */
function hashCode(code: string): string {
  return hashSecret(code.normalize('NFKC').toUpperCase().replace(/[\s-]/g, ''));
}

/** Returns new codes, each worth one period of the plan. Only their hashes are stored. */
export async function issueActivationCodes(
  database: Queryable,
  planId: PlanId,
  codeCount: number,
): Promise<string[]> {
  const codes = Array.from({ length: codeCount }, generateCode);
  await database.query(
    'INSERT INTO activation_codes (code_hash, plan_id) SELECT unnest($1::text[]), $2',
    [codes.map(hashCode), planId],
  );
  return codes;
}

export const activationCodeVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt, database) {
    const codeHash = hashCode(receipt);
    const { rows } = await database.query<{ plan_id: PlanId }>(
      'SELECT plan_id FROM activation_codes WHERE code_hash = $1',
      [codeHash],
    );
    return rows[0] ? { purchaseId: codeHash, planId: rows[0].plan_id } : null;
  },
};
