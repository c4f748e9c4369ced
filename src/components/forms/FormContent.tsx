import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Form } from '../../hooks/useForm';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ScrollContent } from '../common/ScrollContent';
import {
  FieldRegistryContext,
  measureFields,
  measureView,
  type RegisteredField,
} from './fieldRegistry';

interface Props {
  form: Pick<Form<unknown>, 'isSubmitting' | 'submitCount'>;
  children: ReactNode;
}

/** The scrolling body of a form. Scrolls to the first error, and keeps the focused field above the keyboard. */
export function FormContent({
  form: { isSubmitting, submitCount },
  children,
}: Props) {
  const [fields] = useState(() => new Set<RegisteredField>());
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    async function revealFirstError() {
      const firstField = (await measureFields(fields)).find(
        field => field.error,
      );
      if (firstField?.error) {
        const content = await measureView(contentRef.current);
        scrollViewRef.current?.scrollTo({
          y: firstField.y - content.y,
          animated: !isMotionReduced,
        });
        AccessibilityInfo.announceForAccessibility(firstField.error);
      }
    }
    if (submitCount > 0 && !isSubmitting) {
      void revealFirstError();
    }
  }, [fields, isMotionReduced, isSubmitting, submitCount]);

  /** The keyboard shrinks the viewport only after the field has received the focus. */
  async function revealFocusedField() {
    const focusedField = [...fields].find(field =>
      field.inputRef?.current?.isFocused(),
    );
    if (!focusedField) {
      return;
    }
    const [field, viewport, content] = await Promise.all([
      measureView(focusedField.frameRef.current),
      measureView(viewportRef.current),
      measureView(contentRef.current),
    ]);
    const fieldBottom = field.y + field.height + SPACING.lg;
    if (fieldBottom > viewport.y + viewport.height) {
      scrollViewRef.current?.scrollTo({
        y: fieldBottom - content.y - viewport.height,
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <View
      ref={viewportRef}
      onLayout={() => void revealFocusedField()}
      style={styles.viewport}
    >
      <ScrollContent ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FieldRegistryContext value={fields}>{children}</FieldRegistryContext>
        </View>
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: SPACING.md },
});
