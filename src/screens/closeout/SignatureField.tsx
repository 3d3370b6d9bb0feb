import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import AppText from '../../components/AppText';
import Checkbox from '../../components/Checkbox';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import type { CloseoutFormState } from './useCloseoutForm';

interface SignatureFieldProps {
  form: CloseoutFormState;
}

/** A component rather than an interpolated value, which `Trans` would parse as markup. */
function SignerName(): ReactElement {
  return <AppText variant="label">{useCurrentUser().displayName}</AppText>;
}

export default function SignatureField({ form }: SignatureFieldProps): ReactElement {
  return (
    <Checkbox {...form.getFieldProps('signatureConfirmed')}>
      <Trans i18nKey="closeout.signature" components={{ name: <SignerName /> }} />
    </Checkbox>
  );
}
