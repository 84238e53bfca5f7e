import pino from 'pino';

/**
 * Faults only, on standard error. Requests are not logged, as their addresses hold search text and file keys.
 * Of an error only the code and stack are kept: its other properties can hold a query’s values.
 */
export const createLog = (destination = process.stderr) =>
  pino({ level: 'warn', serializers: { err: ({ code, stack }) => ({ code, stack }) } }, destination);
