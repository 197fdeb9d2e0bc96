import { z } from 'zod';
import { codeSchema } from '#domain/accounts';
import { createActionCallable } from '../common/callable.js';
import { initializeAccount } from './initialize-account.js';
import { sendCode, verifyCode } from './second-factor.js';

const purposeSchema = z.enum(['sign-in', 'enable', 'disable']);

// sendCode and verifyCode require the second factor themselves, by purpose.
const ACTIONS = {
  initializeAccount: {
    handler: initializeAccount,
    isSecondFactorOptional: true,
  },
  sendCode: {
    schema: z.object({ purpose: purposeSchema }),
    handler: sendCode,
    isSecondFactorOptional: true,
  },
  verifyCode: {
    schema: z.object({ purpose: purposeSchema, code: codeSchema }),
    handler: verifyCode,
    isSecondFactorOptional: true,
  },
};

export function createAccountFunctions(dependencies) {
  return { accounts: createActionCallable(dependencies, ACTIONS) };
}
