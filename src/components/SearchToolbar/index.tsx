import Search from 'lucide-react-native/icons/search';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import SearchField from '../SearchField';

interface SearchToolbarProps {
  value: string;
  onChangeText(value: string): void;
  placeholder: string;
  /** Shown beside the search button while the search is closed. */
  children: ReactNode;
}

export default function SearchToolbar({
  children,
  ...fieldProps
}: SearchToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function cancelSearch(): void {
    fieldProps.onChangeText('');
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Row justify="space-between" style={styles.toolbar}>
        {children}
        <IconButton
          icon={Search}
          label={t('common.search')}
          isFilled
          onPress={() => setIsOpen(true)}
        />
      </Row>
    );
  }
  return (
    <Row style={styles.toolbar}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.cancelSearch')}
        isFilled
        onPress={cancelSearch}
      />
      <Column flex={1}>
        <SearchField autoFocus {...fieldProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 48 },
});
