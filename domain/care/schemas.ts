import { array, object, string, type ObjectSchema } from 'yup';
import {
  MAX_DISCUSSION_LENGTH,
  MAX_LAB_FIELD_LENGTH,
  MAX_LAB_ROW_COUNT,
  MAX_LABEL_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_RESULT_LENGTH,
} from '../../constants/care';
import {
  CHECKUP_TYPES,
  type AppointmentInput,
  type CheckupInput,
  type LabReportInput,
  type LabRow,
} from '../../types/care';
import { isLocalDate, isLocalTime } from '../../utils/localDate';

// Forms and services share these schemas. Each message is a translation key.

const createTextSchema = (maxLength: number) =>
  string().trim().max(maxLength, 'care.errors.tooLong').defined();

const dateSchema = string().test(
  'date',
  'care.errors.dateRequired',
  (text) => text == null || isLocalDate(text),
);
const timeSchema = string().test(
  'time',
  'care.errors.timeRequired',
  (text) => text == null || isLocalTime(text),
);

export const appointmentSchema: ObjectSchema<AppointmentInput> = object({
  label: createTextSchema(MAX_LABEL_LENGTH),
  date: dateSchema.required('care.errors.dateRequired'),
  time: timeSchema.required('care.errors.timeRequired'),
});

export const questionSchema = object({
  text: createTextSchema(MAX_QUESTION_LENGTH).required('care.errors.questionRequired'),
});

export const discussionSchema = object({ discussed: createTextSchema(MAX_DISCUSSION_LENGTH) });

export const checkupSchema: ObjectSchema<CheckupInput> = object({
  type: string().oneOf(CHECKUP_TYPES, 'care.errors.typeRequired').required('care.errors.typeRequired'),
  name: createTextSchema(MAX_LABEL_LENGTH).when('type', {
    is: 'other',
    then: (schema) => schema.required('care.errors.nameRequired'),
  }),
  date: dateSchema.nullable().defined(),
  result: createTextSchema(MAX_RESULT_LENGTH),
  nextDate: dateSchema
    .nullable()
    .defined()
    .when('date', ([date]: (string | null)[], schema) =>
      date
        ? schema.test('order', 'care.errors.nextDateTooEarly', (nextDate) => !nextDate || nextDate > date)
        : schema.required('care.errors.nextDateRequired'),
    ),
});

export const isBlankLabRow = ({ test, value, unit, range }: LabRow): boolean =>
  `${test}${value}${unit}${range}`.trim() === '';

const labFieldSchema = createTextSchema(MAX_LAB_FIELD_LENGTH);

const requireUnlessRowIsBlank = (message: string) =>
  labFieldSchema.test(
    'required',
    message,
    (text, { parent }) => text !== '' || isBlankLabRow(parent as LabRow),
  );

const labRowSchema: ObjectSchema<LabRow> = object({
  test: requireUnlessRowIsBlank('care.errors.testRequired'),
  value: requireUnlessRowIsBlank('care.errors.valueRequired'),
  unit: labFieldSchema,
  range: labFieldSchema,
});

/** Accepts blank rows beside filled ones. Saving drops them. */
export const labReportSchema: ObjectSchema<LabReportInput> = object({
  date: dateSchema.required('care.errors.dateRequired'),
  drawTime: timeSchema.nullable().defined(),
  rows: array(labRowSchema)
    .defined()
    .max(MAX_LAB_ROW_COUNT, 'care.errors.tooManyRows')
    .test('filled', (rows, { path, createError }) => {
      if (!rows.every(isBlankLabRow)) return true;
      // A form clears an error when its own field changes, so this one belongs to the first field.
      return createError({
        path: rows.length > 0 ? `${path}[0].test` : path,
        message: 'care.errors.rowRequired',
      });
    }),
});
