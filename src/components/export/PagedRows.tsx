import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { Column } from '../common/Flex';

interface Props<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

const PAGE_SIZE = 30;

/** Bounds a list inside a scroll view, which rules out a virtualized one. */
export function PagedRows<Item extends { id: string }>({
  items,
  renderRow,
}: Props<Item>) {
  const { t } = useTranslation('export');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Column>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Fragment>
      ))}
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
