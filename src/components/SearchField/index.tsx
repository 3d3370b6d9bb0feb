import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';
import Row from '../Row';

interface SearchFieldProps {
  value: string;
  onChangeText(value: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

export default function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();

  return (
    <Row style={[styles.field, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <Search size={20} color={palette.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
  input: { minHeight: sizes.touchTarget },
});
