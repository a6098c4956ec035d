import * as v from 'valibot';

export type ValidationResult<Value> =
  { value: Value; reason: null } | { value: null; reason: string };

/** Valibot's own messages quote the received value, which may be a note. */
function formatIssue(issue: v.GenericIssue): string {
  const problem =
    issue.type === 'check' ? issue.message : `expected ${issue.expected ?? issue.type}`;
  return `${v.getDotPath(issue) ?? 'root'}: ${problem}`;
}

export function validateInput<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): ValidationResult<Value> {
  const result = v.safeParse(schema, input);
  return result.success
    ? { value: result.output, reason: null }
    : { value: null, reason: result.issues.map(formatIssue).join('\n') };
}
