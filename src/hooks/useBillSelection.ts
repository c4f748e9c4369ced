import { usePreventRemove } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';
import type { BillFilter } from '../domain/billFilter';
import { useListBillIdsQuery } from '../store/api/billEndpoints';
import { toggleItem } from '../utils/collections';
import { useAppNavigation } from './useAppNavigation';

export interface BillSelection {
  isSelecting: boolean;
  /** Only bills that match the current filter, so no hidden bill is changed. */
  selectedIds: ReadonlySet<string>;
  matchCount: number;
  isAllSelected: boolean;
  startSelection: () => void;
  endSelection: () => void;
  toggleBill: (billId: string) => void;
  toggleAllBills: () => void;
}

/** "Select all" includes the matching bills on pages that are not loaded yet. */
export function useBillSelection(filter: BillFilter): BillSelection {
  const navigation = useAppNavigation();
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const { data: matchingIds = [] } = useListBillIdsQuery(
    checkedIds ? filter : skipToken,
  );
  const toggleBill = useCallback(
    (billId: string) => setCheckedIds(ids => toggleItem(ids ?? [], billId)),
    [],
  );

  // Going back ends the selection. The app lock's return to Home proceeds.
  usePreventRemove(checkedIds !== null, ({ data: { action } }) => {
    if (action.type === 'POP_TO_TOP') {
      navigation.dispatch(action);
    } else {
      setCheckedIds(null);
    }
  });

  const checkedIdSet = new Set(checkedIds);
  const selectedIds = new Set(matchingIds.filter(id => checkedIdSet.has(id)));
  const isAllSelected =
    selectedIds.size > 0 && selectedIds.size === matchingIds.length;
  return {
    isSelecting: checkedIds !== null,
    selectedIds,
    matchCount: matchingIds.length,
    isAllSelected,
    startSelection: () => setCheckedIds([]),
    endSelection: () => setCheckedIds(null),
    toggleBill,
    toggleAllBills: () => setCheckedIds(isAllSelected ? [] : matchingIds),
  };
}
