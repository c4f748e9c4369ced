import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/common/FloatingButton';
import { ListSeparator } from '../../components/common/ListSeparator';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StateMessage } from '../../components/common/StateMessage';
import { FileCheckIcon, PlusIcon } from '../../components/icons';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { SPACING } from '../../constants/layout';
import { PAYERS, type Payer } from '../../domain/payer';
import { useCanEdit } from '../../hooks/useAccess';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useGetNoticePageInfiniteQuery } from '../../store/api/noticeEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function NoticeListScreen({ navigation }: ScreenProps<'NoticeList'>) {
  const { t } = useTranslation(['notices', 'common']);
  const canEdit = useCanEdit();
  const [payer, setPayer] = useState<Payer | null>(null);
  const pagesQuery = useGetNoticePageInfiniteQuery(payer);
  const notices = pagesQuery.data?.pages.flatMap(page => page.notices) ?? [];
  const openEditor = () =>
    navigation.navigate('NoticeEditor', { payer: payer ?? undefined });

  const emptyState = (
    <StateMessage
      icon={FileCheckIcon}
      tone="info"
      title={t('empty.title')}
      message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
    >
      {canEdit && (
        <Button icon={PlusIcon} label={t('empty.add')} onPress={openEditor} />
      )}
    </StateMessage>
  );

  return (
    <ScreenLayout title={t('title')}>
      <FlatList
        {...useScrollProps({ bottomClearance: FLOATING_BUTTON_CLEARANCE })}
        data={notices}
        renderItem={({ item }) => <NoticeCard notice={item} />}
        refreshControl={useSyncRefreshControl()}
        onEndReached={() => void pagesQuery.fetchNextPage()}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={
          pagesQuery.data ? emptyState : <QueryState queries={[pagesQuery]} />
        }
        ListHeaderComponentStyle={styles.payerFilter}
        ListHeaderComponent={
          <SegmentedControl
            label={t('payer')}
            options={[
              { value: null, label: t('all') },
              ...PAYERS.map(value => ({
                value,
                label: t(`common:payer.${value}`),
              })),
            ]}
            value={payer}
            onSelect={setPayer}
          />
        }
      />
      {canEdit && notices.length > 0 && (
        <FloatingButton
          label={t('addShort')}
          accessibleLabel={t('add')}
          onPress={openEditor}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  payerFilter: { marginBottom: SPACING.md },
});
