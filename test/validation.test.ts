import { actDetailsSchema } from '../src/validation/acts';
import { profileSchema } from '../src/validation/profile';

test.each([
  { schema: profileSchema, field: 'enrolmentYear', typedText: '२०१३', expected: '2013' },
  { schema: profileSchema, field: 'phone', typedText: '९८७६५ ४३२१०', expected: '98765 43210' },
  { schema: actDetailsSchema, field: 'year', typedText: '१८६० ', expected: '1860' },
])('$field accepts Devanagari digits', ({ schema, field, typedText, expected }) => {
  expect(schema.validateSyncAt(field, { [field]: typedText })).toBe(expected);
});
