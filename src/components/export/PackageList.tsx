import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { PackageEntry } from '../../domain/export/packageEntry';
import { useScrollProps } from '../../hooks/useScrollProps';
import type {
  NamedPackage,
  PackagePreview,
} from '../../services/export/packagePreview';
import { Column } from '../common/Flex';
import { OptionRow } from '../common/OptionRow';
import { QueryState, type PendingQuery } from '../common/QueryState';
import { StateMessage } from '../common/StateMessage';
import { FilesIcon } from '../icons';
import { CardListItem } from './CardListItem';
import { PackageListHeading } from './PackageListHeading';
import { PackageRow } from './PackageRow';
import { PackageWarnings } from './PackageWarnings';
import { usePackageTexts } from './usePackageTexts';

interface Props {
  header: ReactNode;
  /** `undefined` while `previewQuery` loads, and after it has failed. */
  preview: PackagePreview | undefined;
  previewQuery: PendingQuery;
  deselectedIds: readonly string[];
  onToggleEntry: (entryId: string) => void;
  onSharePackage: (serialNumber: string) => void;
}

type ListItem = PackageEntry | NamedPackage;

/** Lists the planned packages, or their bills and notices while the user selects. */
export function PackageList({
  header,
  preview,
  previewQuery,
  deselectedIds,
  onToggleEntry,
  onSharePackage,
}: Props) {
  const { t } = useTranslation('export');
  const { describeEntry } = usePackageTexts();
  const scrollProps = useScrollProps();
  const [isSelecting, setIsSelecting] = useState(false);
  const items: ListItem[] =
    (isSelecting ? preview?.selectableEntries : preview?.packages) ?? [];

  function renderRow(item: ListItem) {
    if ('id' in item) {
      return (
        <OptionRow
          {...describeEntry(item)}
          role="checkbox"
          isChecked={!deselectedIds.includes(item.id)}
          onPress={() => onToggleEntry(item.id)}
        />
      );
    }
    return (
      preview && (
        <PackageRow
          plannedPackage={item}
          options={preview.options}
          onShare={() => onSharePackage(item.serialNumber)}
        />
      )
    );
  }

  function renderSummary() {
    if (!preview) {
      return <QueryState queries={[previewQuery]} />;
    }
    return preview.selectableEntries.length === 0 ? (
      <StateMessage
        icon={FilesIcon}
        title={t('packages.empty.title')}
        message={t(
          preview.options.excludesSubmitted
            ? 'packages.empty.unsubmittedMessage'
            : 'packages.empty.message',
        )}
      />
    ) : (
      <PackageListHeading
        preview={preview}
        isSelecting={isSelecting}
        onToggleSelecting={() => setIsSelecting(!isSelecting)}
      />
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={item => ('id' in item ? item.id : item.serialNumber)}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {preview && <PackageWarnings preview={preview} />}
          {renderSummary()}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
