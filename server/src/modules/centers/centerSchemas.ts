import { IANAZone } from 'luxon';
import { z } from 'zod';
import { staffRole } from '../../db/schema/index.js';
import { createNameSchema, responseIdSchema } from '../../http/schemas.js';

const REGION_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
// CLDR also names these groupings and placeholders.
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];
// ICU also accepts abbreviations and offsets, which the app's time zone data lacks.
const TIME_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\/[A-Z])/;

function isCountryCode(code: string): boolean {
  if (!/^[A-Z]{2}$/.test(code) || NON_COUNTRY_CODES.includes(code)) {
    return false;
  }
  const isAlias = new Intl.Locale(`und-${code}`).region !== code;
  return !isAlias && REGION_NAMES.of(code) !== undefined;
}

function isTimeZoneName(name: string): boolean {
  return TIME_ZONE_PATTERN.test(name) && IANAZone.isValidZone(name);
}

export const staffRoleSchema = z.enum(staffRole.enumValues).meta({ id: 'StaffRole' });

export const testCenterSchema = z
  .object({
    id: responseIdSchema,
    name: z.string(),
    country: z.string(),
    timezone: z.string(),
    allowPreliminaryProctor: z.boolean(),
    allowPreliminaryTrainer: z.boolean(),
    allowTrainerCandidateDetails: z.boolean(),
  })
  .meta({ id: 'TestCenter' });

export const centerInputSchema = z.object({
  name: createNameSchema("Enter the center's name."),
  country: z.string().toUpperCase().refine(isCountryCode, 'Choose a country from the list.'),
  timezone: z.string().refine(isTimeZoneName, 'Choose a time zone from the list.'),
  allowPreliminaryProctor: z.boolean().optional(),
  allowPreliminaryTrainer: z.boolean().optional(),
  allowTrainerCandidateDetails: z.boolean().optional(),
});
export type CenterInput = z.infer<typeof centerInputSchema>;
