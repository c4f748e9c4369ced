import { useTranslation } from 'react-i18next';
import type {
  DocumentOwner,
  DocumentSummary,
} from '../../domain/records/document';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/joinDetails';
import { BottomSheet } from '../common/BottomSheet';
import { Divider } from '../common/Card';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { FileCheckIcon, ReceiptTextIcon } from '../icons';

interface Props {
  document: DocumentSummary;
  onChoose: (ownerType: DocumentOwner['ownerType']) => void;
  onClose: () => void;
}

export function IncomingFileSheet({ document, onChoose, onClose }: Props) {
  const { t } = useTranslation('documents');
  const sheet = useSheet(onClose);
  return (
    <BottomSheet
      sheet={sheet}
      title={t('incoming.title')}
      message={joinDetails([
        document.fileName,
        t('pageCount', { count: document.pageCount }),
      ])}
    >
      <Column>
        <ListRow
          icon={ReceiptTextIcon}
          title={t('incoming.bill')}
          subtitle={t('incoming.billHint')}
          onPress={() => sheet.closeSheet(() => onChoose('bill'))}
        />
        <Divider />
        <ListRow
          icon={FileCheckIcon}
          tone="info"
          title={t('incoming.notice')}
          subtitle={t('incoming.noticeHint')}
          onPress={() => sheet.closeSheet(() => onChoose('notice'))}
        />
      </Column>
    </BottomSheet>
  );
}
