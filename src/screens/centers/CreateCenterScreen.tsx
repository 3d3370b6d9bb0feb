import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormLayout from '../../components/FormLayout';
import Notice from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useCreateCenter } from '../../hooks/queries/useCenters';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import CenterFields from './CenterFields';
import { useCenterForm } from './useCenterForm';
import { useOpenCenter } from './useOpenCenter';

export default function CreateCenterScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useDeviceServices();
  const { showMessage } = useSnackbar();
  const creation = useCreateCenter();
  const openCenter = useOpenCenter();
  const initialValues = { name: '', country: locale.getCountry(), timezone: locale.getTimeZone() };

  const form = useCenterForm(initialValues, async values => {
    const center = await creation.mutateAsync(values);
    showMessage(t('centers.form.created', { name: center.name }));
    openCenter(center.id);
  });

  return (
    <FormLayout
      title={t('centers.form.createTitle')}
      form={form}
      submitLabel={t('centers.form.submit')}
    >
      <CenterFields form={form} />
      <Notice message={t('centers.form.managerNotice')} />
    </FormLayout>
  );
}
