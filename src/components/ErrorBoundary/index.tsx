import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import i18next from '../../i18n';
import { spacing } from '../../theme';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScreenBackground from '../ScreenBackground';

interface ErrorBoundaryState {
  hasError: boolean;
}

export default class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenBackground>
        <View style={styles.content}>
          <EmptyState
            icon={TriangleAlert}
            title={i18next.t('common.crashTitle')}
            message={i18next.t('common.crashMessage')}
          >
            <Button
              label={i18next.t('common.tryAgain')}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        </View>
      </ScreenBackground>
    );
  }
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
