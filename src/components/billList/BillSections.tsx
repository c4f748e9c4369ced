import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { BillFilter } from '../../domain/billFilter';
import { getMonth } from '../../domain/calendarDate';
import type { BillWithClaims } from '../../domain/claim';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { BillSelection } from '../../hooks/useBillSelection';
import { useFormats } from '../../hooks/useLanguage';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import type { BillPage } from '../../services/billQueries';
import { useGetBillPageInfiniteQuery } from '../../store/api/billEndpoints';
import { groupBy } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { ListSeparator } from '../common/ListSeparator';
import { QueryState, Spinner } from '../common/QueryState';
import { SectionHeader } from '../common/Section';
import { StateMessage } from '../common/StateMessage';
import { SearchXIcon } from '../icons';
import { BillCard } from './BillCard';

interface Props {
  filter: BillFilter;
  selection: BillSelection;
  onClearFilter: () => void;
}

interface MonthSection {
  /** `YYYY-MM`. */
  key: string;
  data: BillWithClaims[];
  totalCents: number;
}

/** The matching bills by month, loaded a page at a time. */
export function BillSections({ filter, selection, onClearFilter }: Props) {
  const { t } = useTranslation('billList');
  const { formatAmount, formatMonth } = useFormats();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const pagesQuery = useGetBillPageInfiniteQuery(filter);
  const sections = useMemo(
    () => groupByMonth(pagesQuery.data?.pages ?? []),
    [pagesQuery.data],
  );
  const openBill = useCallback(
    (billId: string) => navigation.navigate('BillDetail', { billId }),
    [navigation],
  );
  const { isSelecting, selectedIds, toggleBill } = selection;

  const listRef = useRef<SectionList<BillWithClaims, MonthSection>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  const noResults = (
    <StateMessage
      icon={SearchXIcon}
      title={t('noResults.title')}
      message={t(
        filter.searchText ? 'noResults.message' : 'noResults.filterMessage',
      )}
    >
      <Button
        variant="outline"
        label={t('noResults.clear')}
        onPress={onClearFilter}
      />
    </StateMessage>
  );

  return (
    <SectionList
      ref={listRef}
      {...useScrollProps({ bottomClearance: FLOATING_BUTTON_CLEARANCE })}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      refreshControl={useSyncRefreshControl()}
      onEndReached={() => void pagesQuery.fetchNextPage()}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionHeader title={formatMonth(section.key)}>
            <AppText variant="amount" color="textSecondary">
              {formatAmount(section.totalCents)}
            </AppText>
          </SectionHeader>
        </View>
      )}
      renderItem={({ item }) => (
        <BillCard
          bill={item}
          isSelected={isSelecting ? selectedIds.has(item.id) : undefined}
          onPress={isSelecting ? toggleBill : openBill}
          onLongPress={canEdit ? toggleBill : undefined}
        />
      )}
      ItemSeparatorComponent={ListSeparator}
      ListEmptyComponent={
        pagesQuery.data ? noResults : <QueryState queries={[pagesQuery]} />
      }
      ListFooterComponent={pagesQuery.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}

function groupByMonth(pages: readonly BillPage[]): MonthSection[] {
  const centsByMonth = new Map(
    pages.flatMap(page => Object.entries(page.centsByMonth)),
  );
  const billsByMonth = groupBy(
    pages.flatMap(page => page.bills),
    bill => getMonth(bill.billDate),
  );
  return [...billsByMonth].map(([month, bills]) => ({
    key: month,
    data: bills,
    totalCents: centsByMonth.get(month) ?? 0,
  }));
}

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingBottom: SPACING.sm },
});
