import { object } from 'yup';

export const membershipSettings = object({});
