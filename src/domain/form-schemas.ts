import { object, string, type AnyObjectSchema, type StringSchema, type ValidationError } from 'yup';

import { categoryNamed } from './categories';
import type { IsoDate } from './dates';
import {
  atMostCharacters,
  categoryNameRule,
  dateRule,
  overtimeHoursRule,
  requiredName,
  swapHoursRule,
  TEXT_LIMITS,
  timeRule,
  type InputRule,
} from './input-rules';
import type { OvertimeCategory } from './records';

/** The overtime form's `categoryId` while a new category is being named. */
export const NEW_CATEGORY = 'new category';

// The message is a function because yup would fill in any "${…}" that a category's name contains.
const field = (rule: InputRule): StringSchema =>
  string().test((typed = '', { createError }) => {
    const problem = rule(typed);
    return problem === undefined || createError({ message: () => problem });
  });

/** The message for each field that is wrong. */
export function formErrors(schema: AnyObjectSchema, values: object): Partial<Record<string, string>> {
  try {
    schema.validateSync(values, { abortEarly: false, disableStackTrace: true });
    return {};
  } catch (error) {
    return Object.fromEntries((error as ValidationError).inner.map(({ path, message }) => [path, message]));
  }
}

const note = field(atMostCharacters(TEXT_LIMITS.note));

export const overtimeSchema = (today: IsoDate): AnyObjectSchema =>
  object({
    date: field(dateRule(today)),
    hours: field(overtimeHoursRule),
    newCategory: string().when('categoryId', { is: NEW_CATEGORY, then: () => field(categoryNameRule) }),
    note,
  });

export const courtSchema = (today: IsoDate): AnyObjectSchema =>
  object({
    date: field(dateRule(today)),
    time: field(timeRule),
    caseRef: field(requiredName('the case reference', TEXT_LIMITS.caseRef)),
    location: field(atMostCharacters(TEXT_LIMITS.location)),
    note,
  });

export const swapSchema = (today: IsoDate): AnyObjectSchema =>
  object({
    date: field(dateRule(today)),
    colleague: field(requiredName('your colleague’s name', TEXT_LIMITS.colleague)),
    hours: field(swapHoursRule),
    note,
  });

export const dayEditSchema: AnyObjectSchema = object({
  label: field(atMostCharacters(TEXT_LIMITS.dayLabel)),
});

export const cutoffSchema: AnyObjectSchema = object({ morningCutoff: field(timeRule) });

/** `rivals` are the categories whose names may not be taken. */
export const categorySchema = (rivals: readonly OvertimeCategory[]): AnyObjectSchema =>
  object({
    name: field((typed) => {
      const rival = categoryNamed(rivals, typed);
      if (!rival) return categoryNameRule(typed);
      return `You already have ${rival.archived ? 'an archived' : 'a'} category called ${rival.name}.`;
    }),
  });

export const deleteAllSchema: AnyObjectSchema = object({
  confirmation: field((typed) =>
    typed.trim().toUpperCase() === 'DELETE' ? undefined : 'Type the word DELETE.',
  ),
});
