import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/DeleteButton';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/Section';
import { FilePenIcon, InfoIcon, PencilIcon } from '../../components/icons';
import { ItemRow } from '../../components/notices/ItemRow';
import { NoticeSummaryCard } from '../../components/notices/NoticeSummaryCard';
import type { MatchedItem } from '../../domain/noticeItems';
import { useCanEdit } from '../../hooks/useAccess';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useFormats } from '../../hooks/useLanguage';
import {
  useDeleteNoticeMutation,
  useGetNoticeDetailQuery,
} from '../../store/api/noticeEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function NoticeDetailScreen({
  navigation,
  route,
}: ScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation(['notices', 'common']);
  const { formatDate } = useFormats();
  const { noticeId } = route.params;
  const canEdit = useCanEdit();
  const { isExiting, exitEditor } = useEditorExit();
  const noticeQuery = useGetNoticeDetailQuery(noticeId);
  const [deleteNotice] = useDeleteNoticeMutation();

  // After its own deletion, the notice stays visible while the screen slides out.
  const notice =
    noticeQuery.isError && !isExiting ? undefined : noticeQuery.data;
  if (!notice) {
    return <PendingScreen queries={[noticeQuery]} />;
  }
  const { correction, replacesNoticeId, items } = notice;

  function openEditor() {
    navigation.navigate('NoticeEditor', { noticeId });
  }

  /** An item opens its bill. An unlinked one opens the editor, which can link it. */
  function getItemAction({ bill }: MatchedItem): (() => void) | undefined {
    if (bill) {
      return () => navigation.navigate('BillDetail', { billId: bill.id });
    }
    return canEdit && !correction ? openEditor : undefined;
  }

  async function handleDelete() {
    const { error } = await deleteNotice(noticeId);
    if (!error) {
      exitEditor(t('delete.done'));
    }
  }

  return (
    <ScreenLayout
      title={t(`name.${notice.payer}`)}
      actions={
        canEdit && (
          <>
            {!correction && (
              <IconButton
                icon={PencilIcon}
                label={t('common:actions.edit')}
                onPress={openEditor}
              />
            )}
            <DeleteButton
              title={t('delete.title')}
              message={t('delete.message')}
              onDelete={() => void handleDelete()}
            />
          </>
        )
      }
    >
      <ScrollContent key={noticeId}>
        {correction && (
          <Banner
            tone="warning"
            icon={FilePenIcon}
            message={t('correction.replacedBy', {
              date: formatDate(correction.noticeDate),
            })}
            action={{
              label: t('correction.showCorrection'),
              onPress: () =>
                navigation.push('NoticeDetail', { noticeId: correction.id }),
            }}
          />
        )}
        <NoticeSummaryCard notice={notice} />
        <SectionHeader title={t('items')} />
        <ListCard>
          {items.length === 0 && (
            <ListRow icon={InfoIcon} tone="neutral" title={t('noItems')} />
          )}
          {items.map(item => (
            <ItemRow
              key={item.id}
              item={item}
              notice={notice}
              isReplaced={correction !== null}
              onPress={getItemAction(item)}
            />
          ))}
        </ListCard>
        {replacesNoticeId && (
          <Banner
            tone="info"
            icon={FilePenIcon}
            message={t('correction.replaces')}
            action={{
              label: t('correction.showReplaced'),
              onPress: () =>
                navigation.push('NoticeDetail', { noticeId: replacesNoticeId }),
            }}
          />
        )}
        {canEdit && !correction && (
          <ListCard>
            <ListRow
              icon={FilePenIcon}
              title={t('correction.add')}
              subtitle={t('correction.addHint')}
              onPress={() =>
                navigation.navigate('NoticeEditor', {
                  replacesNoticeId: noticeId,
                })
              }
            />
          </ListCard>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
