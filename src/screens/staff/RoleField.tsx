import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../components/Column';
import FormField, { type FieldProps } from '../../components/FormField';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import RadioIndicator from '../../components/RadioIndicator';
import type { Schemas } from '../../services/api/types';
import { ROLE_ICONS, STAFF_ROLES } from './staffRoles';

interface RoleFieldProps extends FieldProps {
  value: Schemas['StaffRole'];
  onChange(role: Schemas['StaffRole']): void;
}

export default function RoleField({
  value,
  onChange,
  ...fieldProps
}: RoleFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormField {...fieldProps}>
      <Column role="radiogroup" aria-label={fieldProps.label}>
        <ListCard>
          {STAFF_ROLES.map(role => (
            <ListRow
              key={role}
              role="radio"
              aria-checked={role === value}
              title={t(`common.roles.${role}`)}
              subtitle={t(`staff.roleDescriptions.${role}`)}
              leading={
                <IconTile icon={ROLE_ICONS[role]} tone={role === value ? 'warning' : 'neutral'} />
              }
              trailing={<RadioIndicator isChecked={role === value} />}
              onPress={() => onChange(role)}
            />
          ))}
        </ListCard>
      </Column>
    </FormField>
  );
}
