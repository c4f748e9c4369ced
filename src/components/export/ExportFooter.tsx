import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canUseFeature } from '../../domain/access';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { AppText } from '../common/AppText';
import { OperationFooter } from './OperationFooter';
import type { ExportOperation } from './useExportOperation';

interface Props {
  operation: ExportOperation;
  progressLabel: string;
  /** The buttons that start an export. */
  children: ReactNode;
}

export function ExportFooter({ operation, progressLabel, children }: Props) {
  const { t } = useTranslation('export');
  const { data: access } = useGetAccessQuery();
  return (
    <OperationFooter
      fraction={operation.fraction}
      progressLabel={progressLabel}
      onCancel={operation.cancelExport}
    >
      {access && !canUseFeature(access, 'export') && (
        <AppText variant="caption" isCentered>
          {t('premiumHint')}
        </AppText>
      )}
      {children}
    </OperationFooter>
  );
}
