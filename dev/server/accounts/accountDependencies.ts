import type { ServerDependencies } from '@hongpan/server/createServer';
import type { LocalMailServer } from './localMailServer';
import { sandboxReceiptVerifier } from './sandboxReceipts';

/** Returns the mail, sign-in and billing dependencies of a dev or test server. */
export function createAccountDependencies({ smtpUrl }: LocalMailServer) {
  return {
    smtpUrl,
    mailFrom: 'Hongpan <no-reply@hongpan.test>',
    authSecret: 'a-public-secret-for-development-only',
    receiptVerifier: sandboxReceiptVerifier,
    purchaseUrl: 'mailto:sales@hongpan.test',
  } satisfies Partial<ServerDependencies>;
}
