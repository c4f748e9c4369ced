import { createContext, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';

export interface RegisteredField {
  frameRef: RefObject<View | null>;
  inputRef?: RefObject<TextInput | null>;
  error?: string;
}

interface Bounds {
  x: number;
  y: number;
  height: number;
}

/** The mounted fields of one form, for moving the focus and finding errors. */
export const FieldRegistryContext = createContext<Set<RegisteredField> | null>(
  null,
);

/** Resolves `fields` with their bounds in the window, in reading order. */
export async function measureFields(
  fields: Iterable<RegisteredField>,
): Promise<(RegisteredField & Bounds)[]> {
  const measuredFields = await Promise.all(
    [...fields].map(async field => ({
      ...field,
      ...(await measureView(field.frameRef.current)),
    })),
  );
  return measuredFields.sort(
    (left, right) => left.y - right.y || left.x - right.x,
  );
}

export function measureView(view: View | null): Promise<Bounds> {
  return new Promise(resolve => {
    if (view) {
      view.measureInWindow((x, y, _, height) => resolve({ x, y, height }));
    } else {
      resolve({ x: 0, y: 0, height: 0 });
    }
  });
}

/** Closes the keyboard after the last input. */
export async function focusNextInput(
  fields: Iterable<RegisteredField>,
  currentInput: TextInput | null,
): Promise<void> {
  const inputs = (await measureFields(fields)).flatMap(
    field => field.inputRef?.current ?? [],
  );
  const nextInput = currentInput && inputs[inputs.indexOf(currentInput) + 1];
  if (nextInput) {
    nextInput.focus();
  } else {
    currentInput?.blur();
  }
}
