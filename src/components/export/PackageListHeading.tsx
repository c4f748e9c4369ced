import { useTranslation } from 'react-i18next';
import type { PackagePreview } from '../../services/export/packagePreview';
import { SectionHeader } from '../common/Section';
import { TextLink } from '../common/TextLink';
import { usePackageTexts } from './usePackageTexts';

interface Props {
  preview: PackagePreview;
  isSelecting: boolean;
  onToggleSelecting: () => void;
}

export function PackageListHeading({
  preview,
  isSelecting,
  onToggleSelecting,
}: Props) {
  const { options, packages, selectableEntries } = preview;
  const { t } = useTranslation('export');
  const { describeEntries } = usePackageTexts();
  const selectedEntries = selectableEntries.filter(
    entry => !options.deselectedIds.includes(entry.id),
  );
  const title =
    isSelecting || packages.length === 0
      ? t('packages.selectedCount', {
          selected: selectedEntries.length,
          total: selectableEntries.length,
        })
      : t(`packages.heading.${options.grouping}`, {
          content: describeEntries(selectedEntries),
          count: packages.length,
        });
  return (
    <SectionHeader title={title}>
      <TextLink
        label={t(isSelecting ? 'packages.finishSelection' : 'packages.select')}
        onPress={onToggleSelecting}
      />
    </SectionHeader>
  );
}
