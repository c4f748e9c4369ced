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

/** The scrolling body of a form. After a submit, it scrolls to the first error. */
export function FormContent({
  form: { isSubmitting, submitCount },
  children,
}: Props) {
  const [fields] = useState(() => new Set<RegisteredField>());
  const scrollViewRef = useRef<ScrollView>(null);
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

  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldRegistryContext value={fields}>{children}</FieldRegistryContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
