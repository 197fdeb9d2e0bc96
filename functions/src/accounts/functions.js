import { z } from 'zod';
import { ACCOUNT_DELETION_TIMEOUT_MS, codeSchema } from '#domain/accounts';
import { createActionCallable } from '../common/callable.js';
import { deleteAccount } from './delete-account.js';
import { initializeAccount } from './initialize-account.js';
import { sendCode, verifyCode } from './second-factor.js';

const purposeSchema = z.enum(['sign-in', 'enable', 'disable']);

// The handlers check the second factor themselves: signing in precedes it, and a
// repeated deleteAccount has no access document.
const ACTIONS = {
  initializeAccount: {
    handler: initializeAccount,
    isSecondFactorOptional: true,
  },
  sendCode: {
    schema: z.object({
      purpose: purposeSchema,
      isResend: z.boolean().default(false),
    }),
    handler: sendCode,
    isSecondFactorOptional: true,
  },
  verifyCode: {
    schema: z.object({ purpose: purposeSchema, code: codeSchema }),
    handler: verifyCode,
    isSecondFactorOptional: true,
  },
  deleteAccount: { handler: deleteAccount, isSecondFactorOptional: true },
};

export function createAccountFunctions(dependencies) {
  return {
    accounts: createActionCallable(dependencies, ACTIONS, {
      timeoutSeconds: ACCOUNT_DELETION_TIMEOUT_MS / 1000,
    }),
  };
}
