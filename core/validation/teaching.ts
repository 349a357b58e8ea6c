import { number, object, ref, type InferType } from 'yup';
import { CEU_CATEGORIES } from '../model/catalog';
import { PLATFORMS, REQUEST_STATUSES } from '../model/teaching';
import { choice, setOf, text } from './fields';
import { localDate } from './practice';
import { emailAddress } from './signIn';

const hours = () => number().min(0).max(1000);
const price = () => number().required().min(0).max(1e9);

export const teacherRequestSchema = object({
  registryNumber: text(40).default(''),
  school: text(120)
    .default('')
    .when('registryNumber', ([registryNumber], school) =>
      registryNumber
        ? school
        : school.required('Give a school or a registry number'),
    ),
});
export type TeacherCredentials = InferType<typeof teacherRequestSchema>;

export const requestFilterSchema = object({ status: choice(REQUEST_STATUSES) });

export const decisionSchema = object({
  status: choice(['verified', 'declined', 'revoked']).required(),
  reason: text(500).when('status', ([status], reason) =>
    status === 'verified' ? reason.strip() : reason.required(),
  ),
});
export type Decision = InferType<typeof decisionSchema>;

export const trainingSchema = object({
  titleEn: text(200).required(),
  titleEs: text(200).nullable().default(null),
  descriptionEn: text(2000).default(''),
  descriptionEs: text(2000).nullable().default(null),
  place: text(120).default(''),
  startsOn: localDate().transform((day: unknown) => day ?? undefined),
  ceuHours: hours().default(0),
  ceuCategory: choice(CEU_CATEGORIES).default('techniques'),
  priceFull: price(),
  priceTeacher: price().max(
    ref('priceFull'),
    '${path} must not be above priceFull',
  ),
  currency: text(3)
    .uppercase()
    .required()
    .matches(/^[A-Z]{3}$/, '${path} must be a code such as USD'),
  checkoutUrl: text(2000)
    .required()
    .matches(
      /^https:\/\/[\w.-]+(:\d+)?([/?#]\S*)?$/,
      '${path} must be an https address',
    ),
  buyHiddenOn: setOf(choice(PLATFORMS).required(), PLATFORMS.length).default(
    [],
  ),
});
export type TrainingFields = InferType<typeof trainingSchema>;

export const attendanceSchema = object({
  email: emailAddress(),
  /** Without them, the training's own hours. */
  hours: hours().min(0.01),
  /** Without it, today. */
  earnedOn: localDate(),
});
export type Attendance = InferType<typeof attendanceSchema>;
