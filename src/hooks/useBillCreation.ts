import type { ReactNode } from 'react';
import { usePremiumGuard } from './useAccess';
import { useAppNavigation } from './useAppNavigation';
import { useDocumentIntake } from './useDocumentIntake';

interface BillCreation {
  scanBill: () => void;
  enterBill: () => void;
  isScanning: boolean;
  /** Render it anywhere on the screen. */
  intakeSheet: ReactNode;
}

/** The two ways to start a bill. Both check the free limit first. */
export function useBillCreation(): BillCreation {
  const navigation = useAppNavigation();
  const guardFeature = usePremiumGuard();
  const { startScan, isBusy, intakeSheet } = useDocumentIntake(documents =>
    navigation.navigate('BillEditor', { documents }),
  );
  return {
    scanBill: () => guardFeature('add_bill', startScan),
    enterBill: () =>
      guardFeature('add_bill', () => navigation.navigate('BillEditor')),
    isScanning: isBusy,
    intakeSheet,
  };
}
