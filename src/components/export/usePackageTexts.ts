import { useTranslation } from 'react-i18next';
import type { PackageEntry } from '../../domain/export/packageEntry';
import {
  BYTES_PER_MEGABYTE,
  type PackageOptions,
} from '../../domain/export/packageOptions';
import {
  estimatePackageBytes,
  type PlannedPackage,
} from '../../domain/export/planPackages';
import { useFormats, useLanguage } from '../../hooks/useLanguage';
import {
  EXPORT_NAMESPACES,
  formatEntryCounts,
  getEntryTitle,
} from '../../services/export/exportTexts';
import { joinDetails } from '../../utils/joinDetails';

const MIN_DISPLAYED_MEGABYTES = 0.1;

export function usePackageTexts() {
  const { t } = useTranslation(EXPORT_NAMESPACES);
  const language = useLanguage();
  const { formatAmount, formatDate } = useFormats();

  return {
    describeEntries: (entries: readonly PackageEntry[]) =>
      formatEntryCounts(t, entries),

    /** Returns the texts of a list row. */
    describeEntry: (entry: PackageEntry) => ({
      title: getEntryTitle(t, entry),
      subtitle: joinDetails([
        entry.profileName,
        formatDate(entry.date),
        entry.type === 'bill' ? formatAmount(entry.amountCents) : null,
      ]),
    }),

    describePackage: ({ parts }: PlannedPackage, options: PackageOptions) => {
      const megabytes = Math.max(
        MIN_DISPLAYED_MEGABYTES,
        estimatePackageBytes(parts, options) / BYTES_PER_MEGABYTE,
      );
      return t('packages.description', {
        content: formatEntryCounts(
          t,
          parts.map(part => part.entry),
        ),
        size: megabytes.toLocaleString(language, { maximumFractionDigits: 1 }),
      });
    },
  };
}
