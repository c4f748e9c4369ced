import type { ReactNode } from 'react';
import type { Profile } from '../../domain/records/profile';

export interface ExportOptionsProps<Options> {
  options: Options;
  profiles: readonly Profile[];
  years: readonly number[];
  onChange: (changes: Partial<Options>) => void;
}

export interface ExportViewProps<Options> extends ExportOptionsProps<Options> {
  /** The control that switches between the two views. */
  outputSelector: ReactNode;
}
