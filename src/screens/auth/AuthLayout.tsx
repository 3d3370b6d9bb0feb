import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { spacing } from '../../theme';

interface AuthLayoutProps {
  children: ReactNode;
}

export default function AuthLayout({ children }: AuthLayoutProps): ReactElement {
  return (
    <ScreenLayout>
      <ScreenScrollView canRefresh={false}>
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: spacing.sm },
});
