import { expect, it } from 'vitest';

import {
  categorySchema,
  courtSchema,
  cutoffSchema,
  dayEditSchema,
  deleteAllSchema,
  formErrors,
  NEW_CATEGORY,
  overtimeSchema,
  swapSchema,
} from './form-schemas';
import { parseCycleLength } from './input-rules';

const date = '2027-01-06';
const FORMS = {
  overtime: [overtimeSchema(date), { date, hours: '2', categoryId: NEW_CATEGORY, newCategory: 'Parade' }],
  court: [courtSchema(date), { date, time: '09:00', caseRef: 'CR-1' }],
  swap: [swapSchema(date), { date, colleague: 'Smith', hours: '24' }],
  day: [dayEditSchema, {}],
  cutoff: [cutoffSchema, {}],
  category: [categorySchema([{ id: 'a', name: 'Fee ${path}', archived: false }]), {}],
  deleteAll: [deleteAllSchema, {}],
} as const;

function problem(form: keyof typeof FORMS, field: string, typed: string): string | undefined {
  const [schema, valid] = FORMS[form];
  const { [field]: message, ...others } = formErrors(schema, { ...valid, [field]: typed });
  expect(others).toEqual({});
  return message;
}

it.each([
  ['overtime', 'hours', ['0.25', '2,5', '24'], ['', '0', '24.25', '25', '2.3', '1 2', '1e1']],
  ['swap', 'hours', ['0.1', '2:20', '48'], ['', '0', '48.01']],
  ['overtime', 'date', ['1970-01-01', '2028-12-31'], ['', '1969-12-31', '2029-01-01', '2027-02-29']],
  ['court', 'time', ['00:00', '23:59'], ['', '24:00', '9:00']],
  ['court', 'caseRef', ['1'], ['', '  ']],
  ['swap', 'colleague', ['J'], ['', ' \u200b', '\u200e \u00ad']],
  ['overtime', 'newCategory', ['K9'], ['', ' ']],
  ['category', 'name', ['Fee'], ['', ' fee  ${PATH}']],
  ['cutoff', 'morningCutoff', ['12:00'], ['']],
  ['deleteAll', 'confirmation', ['DELETE', 'delete '], ['', 'yes']],
] as const)('the %s form’s %s takes %j and refuses %j', (form, field, good, bad) => {
  expect([...good, ...bad].filter((typed) => problem(form, field, typed))).toEqual(bad);
});

it.each([
  ['overtime', 'note', 500],
  ['court', 'note', 500],
  ['swap', 'note', 500],
  ['day', 'label', 40],
  ['court', 'location', 80],
  ['court', 'caseRef', 60],
  ['swap', 'colleague', 40],
  ['category', 'name', 30],
  ['overtime', 'newCategory', 30],
] as const)('the %s form’s %s holds %i characters', (form, field, limit) => {
  expect(problem(form, field, '🚒'.repeat(limit))).toBeUndefined();
  expect(problem(form, field, 'x'.repeat(limit + 1))).toContain(`at most ${limit}`);
});

it('offers the nearest quarter hours instead of rounding', () => {
  expect(problem('overtime', 'hours', '2.3')).toContain('2.25 or 2.5');
});

it('quotes a taken category name as it is', () => {
  expect(problem('category', 'name', 'fee ${path}')).toContain('Fee ${path}');
});

it('allows cycles of 2 to 56 whole days', () => {
  expect(['1', '2', '21 days', '56', '57', '2.5', ''].filter(parseCycleLength)).toEqual([
    '2',
    '21 days',
    '56',
  ]);
});
