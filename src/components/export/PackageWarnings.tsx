import { useTranslation } from 'react-i18next';
import { isOversized, listDocuments } from '../../domain/export/planPackages';
import type { PackagePreview } from '../../services/export/packagePreview';
import { Banner } from '../common/Banner';
import { PauseIcon, TriangleAlertIcon } from '../icons';
import { MissingDocumentsBanner } from './MissingDocumentsBanner';

interface Props {
  preview: PackagePreview;
}

export function PackageWarnings({ preview }: Props) {
  const { options, packages, heldBillCount, entriesWithoutDocument } = preview;
  const { t } = useTranslation('export');
  const oversizedCount = packages
    .flatMap(({ parts }) => listDocuments(parts))
    .filter(document => isOversized(document, options)).length;
  return (
    <>
      {heldBillCount > 0 && (
        <Banner
          tone="neutral"
          icon={PauseIcon}
          message={t('packages.heldBack', { count: heldBillCount })}
        />
      )}
      {entriesWithoutDocument.length > 0 && (
        <MissingDocumentsBanner entries={entriesWithoutDocument} />
      )}
      {oversizedCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlertIcon}
          message={t('packages.oversized', {
            count: oversizedCount,
            limit: options.limitMegabytes,
          })}
        />
      )}
    </>
  );
}
