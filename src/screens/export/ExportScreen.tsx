import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PackagesView } from '../../components/export/PackagesView';
import { TaxSummaryView } from '../../components/export/TaxSummaryView';
import { getYear } from '../../domain/calendarDate';
import { DEFAULT_PACKAGE_OPTIONS } from '../../domain/export/packageOptions';
import type { TaxSummaryOptions } from '../../domain/export/taxSummary';
import { useToday } from '../../hooks/useStore';
import { useListExportYearsQuery } from '../../store/api/exportEndpoints';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';

const OUTPUTS = ['packages', 'taxSummary'] as const;

export function ExportScreen() {
  const { t } = useTranslation('export');
  const today = useToday();
  const profilesQuery = useListProfilesQuery();
  const yearsQuery = useListExportYearsQuery();
  const [output, setOutput] = useState<(typeof OUTPUTS)[number]>('packages');
  const [packageOptions, setPackageOptions] = useState(DEFAULT_PACKAGE_OPTIONS);
  const [taxOptions, setTaxOptions] = useState<TaxSummaryOptions>({
    year: getYear(today),
    profileIds: null,
    dateBasis: 'billDate',
  });

  if (!profilesQuery.data || !yearsQuery.data) {
    return (
      <PendingScreen title={t('title')} queries={[profilesQuery, yearsQuery]} />
    );
  }
  const viewProps = {
    profiles: profilesQuery.data,
    years: yearsQuery.data,
    outputSelector: (
      <SegmentedControl
        label={t('output.label')}
        options={OUTPUTS.map(value => ({ value, label: t(`output.${value}`) }))}
        value={output}
        onSelect={setOutput}
      />
    ),
  };
  return output === 'packages' ? (
    <PackagesView
      {...viewProps}
      options={packageOptions}
      onChange={changes =>
        setPackageOptions(options => ({ ...options, ...changes }))
      }
    />
  ) : (
    <TaxSummaryView
      {...viewProps}
      options={taxOptions}
      onChange={changes =>
        setTaxOptions(options => ({ ...options, ...changes }))
      }
    />
  );
}
