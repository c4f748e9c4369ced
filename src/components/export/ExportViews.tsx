import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DEFAULT_PACKAGE_OPTIONS,
  type PackageOptions,
} from '../../domain/export/packageOptions';
import type { TaxSummaryOptions } from '../../domain/export/taxSummary';
import type { Profile } from '../../domain/records/profile';
import { SegmentedControl } from '../common/SegmentedControl';
import { PackagesView } from './PackagesView';
import { TaxSummaryView } from './TaxSummaryView';

interface Props {
  profiles: readonly Profile[];
  years: readonly number[];
  initialOutput: (typeof OUTPUTS)[number];
  initialTaxYear: number;
}

const OUTPUTS = ['packages', 'taxSummary'] as const;

/** Switches between the two outputs and keeps the options of both. */
export function ExportViews({
  profiles,
  years,
  initialOutput,
  initialTaxYear,
}: Props) {
  const { t } = useTranslation('export');
  const hasBenefits = profiles.some(profile => profile.benefitRate > 0);
  const [output, setOutput] = useState(initialOutput);
  const [packageOptions, setPackageOptions] = useState<PackageOptions>({
    ...DEFAULT_PACKAGE_OPTIONS,
    payer: hasBenefits ? 'benefits' : 'insurer',
  });
  const [taxOptions, setTaxOptions] = useState<TaxSummaryOptions>({
    year: initialTaxYear,
    profileIds: null,
    dateBasis: 'billDate',
  });

  const viewProps = {
    profiles,
    years,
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
