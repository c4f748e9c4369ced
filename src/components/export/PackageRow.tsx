import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackageOptions } from '../../domain/export/packageOptions';
import { isOversized, listDocuments } from '../../domain/export/planPackages';
import { useSheet } from '../../hooks/useSheet';
import type { NamedPackage } from '../../services/export/packagePreview';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { FileTextIcon, ShareIcon, TriangleAlertIcon } from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';
import { PagedRows } from './PagedRows';
import { usePackageTexts } from './usePackageTexts';

interface Props {
  plannedPackage: NamedPackage;
  options: PackageOptions;
  onShare: () => void;
}

export function PackageRow(props: Props) {
  const { plannedPackage, options } = props;
  const { describePackage } = usePackageTexts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOverLimit = listDocuments(plannedPackage.parts).some(document =>
    isOversized(document, options),
  );
  return (
    <>
      <ListRow
        icon={isOverLimit ? TriangleAlertIcon : FileTextIcon}
        tone={isOverLimit ? 'warning' : PAYER_APPEARANCE[options.payer].tone}
        title={plannedPackage.fileName}
        subtitle={describePackage(plannedPackage, options)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PackageSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function PackageSheet({
  plannedPackage,
  options,
  onShare,
  onClose,
}: Props & { onClose: () => void }) {
  const { t } = useTranslation('export');
  const { describeEntry, describePackage } = usePackageTexts();
  const sheet = useSheet(onClose);
  return (
    <BottomSheet
      sheet={sheet}
      title={plannedPackage.fileName}
      message={describePackage(plannedPackage, options)}
      actions={
        <Button
          icon={ShareIcon}
          label={t('packages.shareOne')}
          onPress={() => sheet.closeSheet(onShare)}
        />
      }
    >
      <PagedRows
        items={plannedPackage.parts.map(part => part.entry)}
        renderRow={entry => <ListRow {...describeEntry(entry)} />}
      />
    </BottomSheet>
  );
}
