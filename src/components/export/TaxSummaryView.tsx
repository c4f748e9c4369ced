import { useTranslation } from 'react-i18next';
import {
  DATE_BASES,
  type TaxSummaryOptions,
} from '../../domain/export/taxSummary';
import { useLanguage } from '../../hooks/useLanguage';
import { useServiceContext } from '../../hooks/useRuntime';
import {
  shareTaxSummary,
  type TaxSummaryFormat,
} from '../../services/export/taxSummary';
import { useGetTaxSummaryQuery } from '../../store/api/exportEndpoints';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { QueryState } from '../common/QueryState';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { SelectRow } from '../common/SelectRow';
import { ShareIcon } from '../icons';
import { ExportFooter } from './ExportFooter';
import type { ExportViewProps } from './exportViewProps';
import { PeopleRow } from './PeopleRow';
import { TaxSummaryPreview } from './TaxSummaryPreview';
import { useExportOperation } from './useExportOperation';

export function TaxSummaryView({
  outputSelector,
  options,
  profiles,
  years,
  onChange,
}: ExportViewProps<TaxSummaryOptions>) {
  const { t } = useTranslation('export');
  const context = useServiceContext();
  const language = useLanguage();
  const operation = useExportOperation();
  const summaryQuery = useGetTaxSummaryQuery(options);
  const summary = summaryQuery.isError ? undefined : summaryQuery.data;

  function startSharing(format: TaxSummaryFormat) {
    operation.startExport(progress =>
      shareTaxSummary(context, { options, format, language }, progress),
    );
  }

  const footer = summary && summary.people.length > 0 && (
    <ExportFooter
      operation={operation}
      progressLabel={t('taxSummary.progress')}
    >
      <Button
        icon={ShareIcon}
        label={t('taxSummary.sharePdf')}
        onPress={() => startSharing('pdf')}
      />
      <Button
        variant="text"
        isCompact
        label={t('taxSummary.shareCsv')}
        onPress={() => startSharing('csv')}
      />
    </ExportFooter>
  );

  return (
    <ScreenLayout title={t('title')} footer={footer}>
      <ScrollContent>
        {outputSelector}
        <ListCard>
          <SelectRow
            title={t('options.year')}
            options={years.map(year => ({ value: year, label: String(year) }))}
            value={options.year}
            onSelect={year => onChange({ year })}
          />
          <PeopleRow
            profiles={profiles}
            profileIds={options.profileIds}
            onChange={profileIds => onChange({ profileIds })}
          />
          <SelectRow
            title={t('options.dateBasis')}
            options={DATE_BASES.map(dateBasis => ({
              value: dateBasis,
              label: t(`dateBasis.${dateBasis}.label`),
              description: t(`dateBasis.${dateBasis}.description`),
            }))}
            value={options.dateBasis}
            onSelect={dateBasis => onChange({ dateBasis })}
          />
        </ListCard>
        {summary ? (
          <TaxSummaryPreview summary={summary} />
        ) : (
          <QueryState queries={[summaryQuery]} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
