import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayStatus, type BillWithItems } from '../../domain/claim';
import type { Payer } from '../../domain/payer';
import { useFormats } from '../../hooks/useLanguage';
import { useSheet } from '../../hooks/useSheet';
import { hasNextPage } from '../../services/paging';
import { useSearchLinkableBillsQuery } from '../../store/api/billEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { StateMessage } from '../common/StateMessage';
import { SearchBox } from '../forms/SearchBox';
import { SearchXIcon } from '../icons';
import { CATEGORY_ICONS } from '../icons/appearance';

interface Props {
  payer: Payer;
  excludedBillIds: readonly string[];
  onPick: (bill: BillWithItems) => void;
  onClose: () => void;
}

export function BillPickerSheet({
  payer,
  excludedBillIds,
  onPick,
  onClose,
}: Props) {
  const { t } = useTranslation(['notices', 'billList', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const sheet = useSheet(onClose);
  const [searchText, setSearchText] = useState('');
  const billsQuery = useSearchLinkableBillsQuery({ searchText });
  const bills = billsQuery.data?.filter(
    bill => !excludedBillIds.includes(bill.id),
  );

  return (
    <BottomSheet sheet={sheet} title={t('picker.title')} isFullHeight>
      <SearchBox
        placeholder={t('billList:search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!bills && <QueryState queries={[billsQuery]} />}
      {bills?.length === 0 && (
        <StateMessage
          icon={SearchXIcon}
          title={t('billList:noResults.title')}
          message={t('picker.noResults')}
        />
      )}
      <Column>
        {bills?.map(bill => (
          <ListRow
            key={bill.id}
            icon={CATEGORY_ICONS[bill.category]}
            title={bill.provider}
            subtitle={[
              joinDetails([bill.profileName, formatDate(bill.billDate)]),
              t(`common:status.${getDisplayStatus(bill, payer)}`),
            ].join('\n')}
            amount={formatAmount(bill.amountCents)}
            onPress={() => sheet.closeSheet(() => onPick(bill))}
          />
        ))}
      </Column>
      {billsQuery.data && hasNextPage(billsQuery.data) && (
        <AppText variant="caption" isCentered>
          {t('picker.searchForMore')}
        </AppText>
      )}
    </BottomSheet>
  );
}
