import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme';
import Column from '../Column';
import Skeleton from '../Skeleton';

const FIELD_COUNT = 4;

export default function FormSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} />
        </Column>
      ))}
    </Column>
  );
}
