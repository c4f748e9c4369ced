import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { FieldRegistryContext, type RegisteredField } from './fieldRegistry';

export interface FieldTexts {
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
}

interface Props extends FieldTexts, Pick<RegisteredField, 'inputRef'> {
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, inputRef, children }: Props) {
  const fields = use(FieldRegistryContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    const field = { frameRef, inputRef, error };
    fields?.add(field);
    return () => {
      fields?.delete(field);
    };
  }, [error, fields, inputRef]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="fieldLabel" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
