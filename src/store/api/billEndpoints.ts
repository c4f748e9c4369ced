import type { BillFilter } from '../../domain/billFilter';
import {
  findDuplicateBill,
  getBillDetail,
  getBillPage,
  listAwaitingBills,
  listBillIds,
  listKnownProviders,
  searchLinkableBills,
  type BillPage,
} from '../../services/billQueries';
import {
  deleteBill,
  saveBill,
  setPaidDate,
  setTransferAmount,
} from '../../services/bills';
import {
  defineMutation,
  definePagedQuery,
  defineQuery,
  serviceApi,
} from './serviceApi';

export const billEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getBillPage: build.infiniteQuery<BillPage, BillFilter, number>(
      definePagedQuery(getBillPage),
    ),
    listBillIds: build.query(defineQuery(listBillIds)),
    getBillDetail: build.query(defineQuery(getBillDetail)),
    listKnownProviders: build.query(defineQuery(listKnownProviders)),
    findDuplicateBill: build.query(defineQuery(findDuplicateBill)),
    listAwaitingBills: build.query(defineQuery(listAwaitingBills)),
    searchLinkableBills: build.query(defineQuery(searchLinkableBills)),
    saveBill: build.mutation(defineMutation(saveBill)),
    deleteBill: build.mutation(defineMutation(deleteBill)),
    setPaidDate: build.mutation(defineMutation(setPaidDate)),
    setTransferAmount: build.mutation(defineMutation(setTransferAmount)),
  }),
});

export const {
  useGetBillPageInfiniteQuery,
  useListBillIdsQuery,
  useGetBillDetailQuery,
  useListKnownProvidersQuery,
  useFindDuplicateBillQuery,
  useListAwaitingBillsQuery,
  useSearchLinkableBillsQuery,
  useSaveBillMutation,
  useDeleteBillMutation,
  useSetPaidDateMutation,
  useSetTransferAmountMutation,
} = billEndpoints;
