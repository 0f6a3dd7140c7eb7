// Plain checks, because yup is too slow for thousands of records at start-up.
import { isClockTime } from '@/domain/clock';
import { isIsoDate } from '@/domain/dates';
import { COURT_STATUSES, CYCLE_SHIFTS, ALL_SHIFTS, SWAP_DIRECTIONS, TEMPLATE_IDS } from '@/domain/records';
import { TEMPLATES } from '@/domain/templates';

export type Fields = Record<string, unknown>;
export type ShapeCheck = (record: Fields) => boolean;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isText = (value: unknown): value is string => typeof value === 'string';
const isOptionalText = (value: unknown): boolean => value === undefined || isText(value);
const isHours = (value: unknown): value is number =>
  typeof value === 'number' && value > 0 && value < Infinity;
const isOneOf = <Choice>(choices: readonly Choice[], value: unknown): value is Choice =>
  choices.includes(value as Choice);

const isOptionalTiming = (value: unknown): boolean =>
  value === undefined ||
  (isFields(value) && isClockTime(value.start) && isHours(value.hours) && value.hours <= 24);

const isOwnCycle = (value: unknown): boolean =>
  isFields(value) &&
  Array.isArray(value.cycle) &&
  value.cycle.length > 0 &&
  value.cycle.every((shift) => isOneOf(CYCLE_SHIFTS, shift)) &&
  isOptionalTiming(value.day) &&
  isOptionalTiming(value.night);

const namesACrew: ShapeCheck = ({ templateId, crewIndex, custom }) =>
  isOneOf(TEMPLATE_IDS, templateId)
    ? typeof crewIndex === 'number' && crewIndex in TEMPLATES[templateId].crews
    : templateId === 'custom' && crewIndex === 0 && isOwnCycle(custom);

export const isRotation: ShapeCheck = (record) =>
  namesACrew(record) &&
  isIsoDate(record.cycleStart) &&
  isClockTime(record.startTime) &&
  isText(record.createdAt) &&
  (record.effectiveFrom === undefined || isIsoDate(record.effectiveFrom));

export const isOverride: ShapeCheck = (record) =>
  isIsoDate(record.date) && isOneOf(ALL_SHIFTS, record.shift) && isOptionalText(record.label);

export const isOvertime: ShapeCheck = (record) =>
  isIsoDate(record.date) &&
  isHours(record.hours) &&
  isText(record.categoryId) &&
  isOptionalText(record.note) &&
  isText(record.createdAt);

export const isCategory: ShapeCheck = (record) => isText(record.name) && typeof record.archived === 'boolean';

export const isCourtDate: ShapeCheck = (record) =>
  isIsoDate(record.date) &&
  isClockTime(record.time) &&
  isText(record.caseRef) &&
  isOptionalText(record.location) &&
  isOptionalText(record.note) &&
  isOneOf(COURT_STATUSES, record.status);

export const isSwap: ShapeCheck = (record) =>
  isIsoDate(record.date) &&
  isText(record.colleague) &&
  isOneOf(SWAP_DIRECTIONS, record.direction) &&
  isHours(record.hours) &&
  typeof record.isPayback === 'boolean' &&
  isOptionalText(record.note);

const isOptionalRange = (value: unknown): boolean =>
  value === undefined ||
  (isFields(value) && isIsoDate(value.first) && isIsoDate(value.last) && value.first <= value.last);

export const isSettings: ShapeCheck = (record) =>
  isClockTime(record.morningCutoff) &&
  isOneOf([0, 1], record.weekStartsOn) &&
  isOptionalRange(record.payPeriod);
