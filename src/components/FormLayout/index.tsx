import type { LucideIcon } from 'lucide-react-native';
import { useMemo, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { FormStatus } from '../../hooks/useForm';
import { spacing } from '../../theme';
import Button from '../Button';
import { FormScrollContext, type FormScroll } from '../FormField/FormScrollContext';
import Notice from '../Notice';
import ScreenLayout, { type ScreenLayoutProps } from '../ScreenLayout';
import ScreenScrollView from '../ScreenScrollView';

interface FormLayoutProps extends ScreenLayoutProps {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: LucideIcon;
}

/**
 * A form screen. It scrolls to the first field error, shows other errors above the submit button,
 * and asks before changes are discarded. `footer` appears above that button.
 */
export default function FormLayout({
  form,
  submitLabel,
  submitIcon,
  footer,
  children,
  ...appBarProps
}: FormLayoutProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);
  const { submitCount } = form;
  useDiscardGuard(form.isDirty && !form.isSubmitting);

  const formScroll = useMemo<FormScroll>(
    () => ({
      revealError(field, message) {
        if (revealedSubmitCount.current === submitCount || !contentRef.current) {
          return;
        }
        revealedSubmitCount.current = submitCount;
        AccessibilityInfo.announceForAccessibility(message);
        field.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
      },
    }),
    [submitCount],
  );

  return (
    <ScreenLayout
      {...appBarProps}
      footer={
        <>
          {footer}
          {form.error ? <Notice tone="danger" message={form.error} /> : null}
          <Button
            label={submitLabel}
            icon={submitIcon}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScreenScrollView ref={scrollViewRef} canRefresh={false}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <FormScrollContext value={formScroll}>{children}</FormScrollContext>
        </View>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
