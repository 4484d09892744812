import { object, string } from 'yup';
import { actDetailsSchema } from '../src/validation/acts';
import { createResolver } from '../src/validation/createResolver';
import { profileSchema } from '../src/validation/profile';

test.each([
  { schema: profileSchema, field: 'enrolmentYear', typedText: '२०१३', expected: '2013' },
  { schema: profileSchema, field: 'phone', typedText: '९८७६५ ४३२१०', expected: '98765 43210' },
  { schema: actDetailsSchema, field: 'year', typedText: '१८६० ', expected: '1860' },
])('$field accepts Devanagari digits', ({ schema, field, typedText, expected }) => {
  expect(schema.validateSyncAt(field, { [field]: typedText })).toBe(expected);
});

describe('createResolver', () => {
  const schema = object({
    name: string().trim().required('Required'),
    year: string().defined().min(4, 'Too short').matches(/^\d+$/, 'Not a number'),
  });

  function resolveValues(values: { name: string; year: string }) {
    return createResolver(schema)(values, undefined, {
      fields: {},
      shouldUseNativeValidation: false,
    });
  }

  test('returns the transformed values of a valid form', async () => {
    expect(await resolveValues({ name: ' Asha ', year: '2013' })).toEqual({
      values: { name: 'Asha', year: '2013' },
      errors: {},
    });
  });

  test('reports the first error of every field', async () => {
    expect((await resolveValues({ name: '', year: 'x' })).errors).toMatchObject({
      name: { message: 'Required' },
      year: { message: 'Too short' },
    });
  });
});
