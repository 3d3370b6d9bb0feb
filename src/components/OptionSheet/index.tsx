import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { joinWithDots } from '../../utils/text';
import BottomSheet, { type BottomSheetProps } from '../BottomSheet';
import Divider from '../Divider';
import ListRow from '../ListRow';
import NoMatches from '../NoMatches';
import SearchField from '../SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Shown in the sheet only. */
  description?: string;
  /** A short fact, shown in the sheet and beside the selected value. */
  detail?: string;
  isDisabled?: boolean;
}

interface OptionListProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  return (
    <>
      {isSearchable && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.search')}
        />
      )}
      <FlatList
        role="radiogroup"
        data={options.filter(option =>
          matchesSearch(joinWithDots(option.label, option.description, option.detail), searchText),
        )}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatches}
        style={isSearchable && styles.searchableList}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={joinWithDots(option.description, option.detail)}
            isDisabled={option.isDisabled}
            trailing={
              option.value === value ? <CircleCheck size={22} color={palette.text} /> : null
            }
            onPress={() => onChange(option.value)}
          />
        )}
      />
    </>
  );
}

type OptionSheetProps<Value> = OptionListProps<Value> & Omit<BottomSheetProps, 'children'>;

export default function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the number of matches changes.
  searchableList: { height: 420 },
});
