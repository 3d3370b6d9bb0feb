import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import Card from '../Card';
import Column from '../Column';
import ListCard from '../ListCard';
import Row from '../Row';
import Skeleton from '../Skeleton';

interface ListSkeletonProps {
  /** `rows` is shaped like a `ListCard`; `cards` like one card per item. */
  variant?: 'rows' | 'cards';
  itemCount?: number;
}

function RowSkeleton(): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Skeleton width={40} height={40} />
      <Column flex={1} gap="sm">
        <Skeleton width="75%" />
        <Skeleton width="50%" />
      </Column>
    </Row>
  );
}

export default function ListSkeleton({
  variant = 'rows',
  itemCount = 4,
}: ListSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const indexes = Array.from({ length: itemCount }, (_, index) => index);

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {variant === 'rows' ? (
        <ListCard>
          {indexes.map(index => (
            <RowSkeleton key={index} />
          ))}
        </ListCard>
      ) : (
        indexes.map(index => (
          <Card key={index} style={styles.card}>
            <RowSkeleton />
            <Skeleton width="62%" />
          </Card>
        ))
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.listRow },
  card: { gap: 0 },
});
