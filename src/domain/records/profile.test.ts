import { buildProfileInput } from '../../../test/builders';
import { profileInputSchema } from './profile';

function listIssues(field: string, value: unknown) {
  return (
    profileInputSchema.safeParse({ ...buildProfileInput(), [field]: value })
      .error?.issues ?? []
  );
}

it.each([
  ['name', 'x'.repeat(40)],
  ['benefitRate', 0],
  ['insurerRate', 100],
  ['filingDeadlineMonths', 36],
])('accepts %s %j', (field, value) => {
  expect(listIssues(field, value)).toEqual([]);
});

it.each([
  ['name', ' ', 'required'],
  ['name', 'x'.repeat(41), 'text_too_long'],
  ['benefitRate', -1, 'rate_out_of_range'],
  ['benefitRate', 70.5, 'rate_out_of_range'],
  ['insurerRate', 101, 'rate_out_of_range'],
  ['filingDeadlineMonths', 0, 'deadline_out_of_range'],
])('rejects %s %j with %s', (field, value, message) => {
  expect(listIssues(field, value)).toMatchObject([{ path: [field], message }]);
});
