import type { ReactNode } from 'react';
import { OperationProgress } from '../common/OperationProgress';

interface Props {
  /** From 0 to 1, or `null` while no operation runs. */
  fraction: number | null;
  progressLabel: string;
  onCancel: () => void;
  /** The controls that start the operation. Its progress replaces them. */
  children: ReactNode;
}

export function OperationFooter({
  fraction,
  progressLabel,
  onCancel,
  children,
}: Props) {
  if (fraction === null) {
    return children;
  }
  return (
    <OperationProgress
      label={progressLabel}
      fraction={fraction}
      onCancel={onCancel}
    />
  );
}
