import { z } from 'zod';
import { useForm, type Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import { createNameSchema } from '../../utils/validation';
import { isKnownCountry, isKnownTimeZone } from './regionOptions';

const centerSchema = z.object({
  name: createNameSchema(i18next.t('centers.form.nameRequired')),
  country: z.string().refine(isKnownCountry, i18next.t('centers.form.countryRequired')),
  timezone: z.string().refine(isKnownTimeZone, i18next.t('centers.form.timeZoneRequired')),
});

export type CenterValues = z.infer<typeof centerSchema>;

export function useCenterForm(
  initialValues: CenterValues,
  onSubmit: (values: CenterValues) => Promise<void>,
): Form<CenterValues> {
  return useForm({ initialValues, schema: centerSchema, onSubmit });
}
