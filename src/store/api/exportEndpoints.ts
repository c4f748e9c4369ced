import { listExportYears } from '../../services/export/exportYears';
import { getPackagePreview } from '../../services/export/packagePreview';
import { getTaxSummary } from '../../services/export/taxSummary';
import { defineQuery, serviceApi } from './serviceApi';

const exportEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    listExportYears: build.query(defineQuery(listExportYears)),
    getPackagePreview: build.query(defineQuery(getPackagePreview)),
    getTaxSummary: build.query(defineQuery(getTaxSummary)),
  }),
});

export const {
  useListExportYearsQuery,
  useGetPackagePreviewQuery,
  useGetTaxSummaryQuery,
} = exportEndpoints;
