import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard';
import SectionHeader from '../../components/SectionHeader';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import SwitchRow from '../../components/SwitchRow';
import { useUpdateCenter } from '../../hooks/queries/useCenters';
import type { Schemas } from '../../services/api/types';

const VISIBILITY_FLAGS = [
  'allowPreliminaryProctor',
  'allowPreliminaryTrainer',
  'allowTrainerCandidateDetails',
] as const;

interface VisibilitySectionProps {
  center: Schemas['TestCenter'];
}

interface VisibilitySwitchProps extends VisibilitySectionProps {
  flag: (typeof VISIBILITY_FLAGS)[number];
}

/** Shows the requested value while it is being saved, and the stored value otherwise. */
function VisibilitySwitch({ center, flag }: VisibilitySwitchProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const centerUpdate = useUpdateCenter(center.id);
  const requestedValue = centerUpdate.isPending ? centerUpdate.variables[flag] : undefined;

  return (
    <SwitchRow
      title={t(`settings.visibility.${flag}.title`)}
      subtitle={t(`settings.visibility.${flag}.subtitle`)}
      value={requestedValue ?? center[flag]}
      onChange={value => centerUpdate.mutate({ [flag]: value }, { onError: showError })}
    />
  );
}

export default function VisibilitySection({ center }: VisibilitySectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('settings.visibility.title', { centerName: center.name })} />
      <ListCard>
        {VISIBILITY_FLAGS.map(flag => (
          <VisibilitySwitch key={flag} center={center} flag={flag} />
        ))}
      </ListCard>
    </>
  );
}
