import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

const COLLAPSED_NAME_COUNT = 3;

interface SubjectNamesProps {
  names: string[];
}

export default function SubjectNames({ names }: SubjectNamesProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = names.length - COLLAPSED_NAME_COUNT;
  const nameList = (
    <AppText variant="small" style={styles.names}>
      {(isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT)).join(', ')}
    </AppText>
  );

  if (overflowCount <= 0) {
    return nameList;
  }
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    >
      {nameList}
      <AppText variant="label" style={styles.toggleLabel}>
        {isExpanded ? t('history.showFewer') : t('history.showMore', { overflowCount })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  names: { marginTop: spacing.xs },
  toggle: { minHeight: sizes.touchTarget },
  toggleLabel: { textDecorationLine: 'underline' },
});
