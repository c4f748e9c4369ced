import type { Payer } from '../../domain/payer';
import {
  getNoticeDetail,
  getNoticePage,
  type NoticePage,
} from '../../services/noticeQueries';
import { deleteNotice, saveNotice } from '../../services/notices';
import {
  defineMutation,
  definePagedQuery,
  defineQuery,
  serviceApi,
} from './serviceApi';

export const noticeEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getNoticePage: build.infiniteQuery<NoticePage, Payer | null, number>(
      definePagedQuery(getNoticePage),
    ),
    getNoticeDetail: build.query(defineQuery(getNoticeDetail)),
    saveNotice: build.mutation(defineMutation(saveNotice)),
    deleteNotice: build.mutation(defineMutation(deleteNotice)),
  }),
});

export const {
  useGetNoticePageInfiniteQuery,
  useGetNoticeDetailQuery,
  useSaveNoticeMutation,
  useDeleteNoticeMutation,
} = noticeEndpoints;
