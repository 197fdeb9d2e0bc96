import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { authenticateCaller } from './caller.js';
import { createUserError } from './user-error.js';

const EMPTY_SCHEMA = z.object({});

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) {
    throw createUserError(
      'invalid-argument',
      z.prettifyError(error),
      'Some of the details are missing or not valid.',
    );
  }
  return data;
}

async function runEndpoint(dependencies, endpoint, request) {
  const { schema = EMPTY_SCHEMA, handler, isSecondFactorOptional } = endpoint;
  const caller = await authenticateCaller(dependencies, request.auth?.token, {
    isSecondFactorOptional,
  });
  return handler(dependencies, caller, parseInput(schema, request.data));
}

/**
 * `endpoint` is `{ schema?, handler, isSecondFactorOptional? }`. Its handler gets
 * `(dependencies, caller, input)` after authentication and validation.
 */
export function createCallable(dependencies, endpoint, httpsOptions = {}) {
  return onCall(httpsOptions, request =>
    runEndpoint(dependencies, endpoint, request),
  );
}

/** Serves several endpoints from one function; the request's `action` selects one. */
export function createActionCallable(
  dependencies,
  endpoints,
  httpsOptions = {},
) {
  const actionSchema = z.looseObject({
    action: z.enum(Object.keys(endpoints)),
  });
  return onCall(httpsOptions, async request => {
    const { action, ...data } = parseInput(actionSchema, request.data);
    return runEndpoint(dependencies, endpoints[action], { ...request, data });
  });
}
