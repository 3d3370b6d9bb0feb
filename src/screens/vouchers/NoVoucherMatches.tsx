import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoMatches from '../../components/NoMatches';
import type { SegmentedControlProps } from '../../components/SegmentedControl';
import type { Schemas } from '../../services/api/types';

/** Offers the other states in which the search has matches. */
export default function NoVoucherMatches({
  options,
  value,
  onChange,
}: SegmentedControlProps<Schemas['VoucherState']>): ReactElement {
  const { t } = useTranslation();
  const matchingOptions = options.filter(option => option.value !== value && option.count);

  if (matchingOptions.length === 0) {
    return <NoMatches />;
  }
  return (
    <EmptyState
      icon={Search}
      title={t('vouchers.search.noMatchesInState', { state: t(`vouchers.states.${value}`) })}
      message={t('vouchers.search.otherMatches')}
    >
      {matchingOptions.map(option => (
        <Button
          key={option.value}
          label={t('vouchers.search.showMatches', { count: option.count, state: option.label })}
          variant="secondary"
          onPress={() => onChange(option.value)}
        />
      ))}
    </EmptyState>
  );
}
