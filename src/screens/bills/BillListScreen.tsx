import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BillSections } from '../../components/billList/BillSections';
import { EmptyBillList } from '../../components/billList/EmptyBillList';
import { FilterBar } from '../../components/billList/FilterBar';
import { SelectionActions } from '../../components/billList/SelectionActions';
import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextLink } from '../../components/common/TextLink';
import { SearchBox } from '../../components/forms/SearchBox';
import {
  ListChecksIcon,
  SearchIcon,
  SearchXIcon,
  XIcon,
} from '../../components/icons';
import { SPACING } from '../../constants/layout';
import { getFilteredPayer, type BillFilter } from '../../domain/billFilter';
import { useCanEdit } from '../../hooks/useAccess';
import { useBillCreation } from '../../hooks/useBillCreation';
import { useBillSelection } from '../../hooks/useBillSelection';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function BillListScreen({ route }: ScreenProps<'BillList'>) {
  const { t } = useTranslation('billList');
  const [filter, setFilter] = useState<BillFilter>(route.params?.filter ?? {});
  const selection = useBillSelection(filter);
  const { data: access } = useGetAccessQuery();
  const { enterBill } = useBillCreation();
  const canEdit = useCanEdit();

  const { searchText } = filter;
  const changeFilter = (changes: BillFilter) =>
    setFilter({ ...filter, ...changes });

  if (access?.billCount === 0) {
    return <EmptyBillList />;
  }

  const browsingLayout = {
    title: t('title'),
    actions: (
      <>
        {searchText === undefined ? (
          <IconButton
            icon={SearchIcon}
            label={t('search.start')}
            onPress={() => changeFilter({ searchText: '' })}
          />
        ) : (
          <IconButton
            icon={SearchXIcon}
            label={t('search.end')}
            onPress={() => changeFilter({ searchText: undefined })}
          />
        )}
        {canEdit && (
          <IconButton
            icon={ListChecksIcon}
            label={t('selection.start')}
            onPress={selection.startSelection}
          />
        )}
      </>
    ),
  };
  const selectingLayout = {
    title: t('selection.title', { selectedCount: selection.selectedIds.size }),
    leading: (
      <IconButton
        icon={XIcon}
        label={t('selection.end')}
        onPress={selection.endSelection}
      />
    ),
    actions: selection.matchCount > 0 && (
      <TextLink
        label={t(selection.isAllSelected ? 'selection.none' : 'selection.all')}
        onPress={selection.toggleAllBills}
      />
    ),
    footer: (
      <SelectionActions
        selection={selection}
        payer={getFilteredPayer(filter)}
      />
    ),
  };

  return (
    <ScreenLayout
      {...(selection.isSelecting ? selectingLayout : browsingLayout)}
    >
      {searchText !== undefined && (
        <View style={styles.search}>
          <SearchBox
            autoFocus
            placeholder={t('search.placeholder')}
            value={searchText}
            onChangeText={text => changeFilter({ searchText: text })}
          />
        </View>
      )}
      <FilterBar filter={filter} onChange={changeFilter} />
      <BillSections
        filter={filter}
        selection={selection}
        onClearFilter={() => setFilter({})}
      />
      {canEdit && !selection.isSelecting && (
        <FloatingButton
          label={t('addShort')}
          accessibleLabel={t('add')}
          onPress={enterBill}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
