import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import type { Form } from '../../hooks/useForm';
import { getDefaultTimeZone, listCountryOptions, listTimeZoneOptions } from './regionOptions';
import type { CenterValues } from './useCenterForm';

interface CenterFieldsProps {
  form: Form<CenterValues>;
}

export default function CenterFields({ form }: CenterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { country, timezone } = form.values;
  const [initialTimeZone] = useState(timezone);
  const countryOptions = useMemo(listCountryOptions, []);
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(country, initialTimeZone),
    [country, initialTimeZone],
  );

  function selectCountry(selectedCountry: string): void {
    form.updateValues({
      country: selectedCountry,
      timezone: getDefaultTimeZone(selectedCountry, timezone),
    });
  }

  return (
    <>
      <TextField
        label={t('centers.form.name')}
        hint={t('centers.form.nameHint')}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
        {...form.getTextProps('name')}
      />
      <SelectField
        label={t('centers.form.country')}
        options={countryOptions}
        {...form.getFieldProps('country')}
        onChange={selectCountry}
      />
      <SelectField
        label={t('centers.form.timeZone')}
        hint={t('centers.form.timeZoneHint')}
        options={timeZoneOptions}
        {...form.getFieldProps('timezone')}
      />
    </>
  );
}
