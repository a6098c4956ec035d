import * as v from 'valibot';

import { validateInput } from '../validation';

const schema = v.object({ entry: v.object({ elapsedSec: v.number() }) });

test('a reason names the field and what it must be', () => {
  expect(validateInput(schema, { entry: { elapsedSec: null } })).toEqual({
    value: null,
    reason: 'entry.elapsedSec: expected number',
  });
});

test('a reason does not quote the rejected value', () => {
  const { reason } = validateInput(schema, { entry: { elapsedSec: 'Family at the bedside' } });

  expect(reason).not.toContain('Family');
});
