import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackageOptions } from '../../domain/export/packageOptions';
import { useCanEdit } from '../../hooks/useAccess';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import {
  sharePackages,
  type ShareResult,
} from '../../services/export/sharePackages';
import { useGetPackagePreviewQuery } from '../../store/api/exportEndpoints';
import { toggleItem } from '../../utils/collections';
import { RefundWarnings } from '../bills/RefundWarnings';
import { SubmitSheet } from '../bills/SubmitSheet';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { ShareIcon } from '../icons';
import { ExportFooter } from './ExportFooter';
import type { ExportViewProps } from './exportViewProps';
import { PackageList } from './PackageList';
import { PackageOptionsCard } from './PackageOptionsCard';
import { UnreadableDocumentsSheet } from './UnreadableDocumentsSheet';
import { useExportOperation } from './useExportOperation';

export function PackagesView({
  outputSelector,
  ...optionsProps
}: ExportViewProps<PackageOptions>) {
  const { options, onChange } = optionsProps;
  const { t } = useTranslation('export');
  const context = useServiceContext();
  const canEdit = useCanEdit();
  const operation = useExportOperation();
  const previewQuery = useGetPackagePreviewQuery(options);
  const preview = previewQuery.isError ? undefined : previewQuery.data;
  // Set while a sheet asks the user what follows from the export.
  const [pendingResult, setPendingResult] = useState<ShareResult | null>(null);
  useRetainedScreen(pendingResult !== null);

  function startSharing(serialNumber?: string) {
    operation.startExport(async progress => {
      const result = await sharePackages(
        context,
        { options, serialNumber },
        progress,
      );
      if (
        result.status === 'unreadable' ||
        (canEdit && result.unsubmittedBillIds.length > 0)
      ) {
        setPendingResult(result);
      }
    });
  }

  const packageCount = preview?.packages.length ?? 0;
  const footer = preview && (
    <ExportFooter operation={operation} progressLabel={t('packages.progress')}>
      <Button
        icon={ShareIcon}
        label={
          packageCount === 0
            ? t('packages.nothingToShare')
            : t(`packages.share.${preview.options.grouping}`, {
                count: packageCount,
              })
        }
        isDisabled={packageCount === 0}
        onPress={() => startSharing()}
      />
    </ExportFooter>
  );

  return (
    <ScreenLayout title={t('title')} footer={footer}>
      <PackageList
        header={
          <>
            {outputSelector}
            {/* Above the options, which can fill a small screen. */}
            <RefundWarnings refunds={preview?.refundsAtRisk ?? []} />
            <PackageOptionsCard {...optionsProps} />
          </>
        }
        preview={preview}
        previewQuery={previewQuery}
        deselectedIds={options.deselectedIds}
        onToggleEntry={entryId =>
          onChange({
            deselectedIds: toggleItem(options.deselectedIds, entryId),
          })
        }
        onSharePackage={startSharing}
      />
      {pendingResult?.status === 'shared' && (
        <SubmitSheet
          billIds={pendingResult.unsubmittedBillIds}
          payer={pendingResult.payer}
          message={t('packages.submitMessage')}
          onClose={() => setPendingResult(null)}
        />
      )}
      {pendingResult?.status === 'unreadable' && (
        <UnreadableDocumentsSheet
          documents={pendingResult.documents}
          onDeselect={entryIds =>
            onChange({ deselectedIds: [...options.deselectedIds, ...entryIds] })
          }
          onClose={() => setPendingResult(null)}
        />
      )}
    </ScreenLayout>
  );
}
