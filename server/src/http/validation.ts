import { z } from 'zod';
import { ValidationError } from './errors.js';

const { localeError } = z.locales.en();

/** Names the field in zod's default message. A message that a schema declares takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.join('.') || 'body';
  return `Check "${fieldName}". ${String(localeError(issue))}.`;
}

/** Returns the first message for each field, keyed by the field's dotted path. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    error.issues.toReversed().map(issue => [issue.path.join('.'), issue.message]),
  );
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (!result.success) {
    const message = result.error.issues[0]?.message ?? 'Check your input.';
    throw new ValidationError('validation_failed', message, {
      fieldErrors: getFieldErrors(result.error),
    });
  }
  return result.data;
}
