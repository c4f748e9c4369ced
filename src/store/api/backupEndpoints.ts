import {
  dismissBackupHint,
  getBackupStatus,
} from '../../services/backup/backupStatus';
import { defineMutation, defineQuery, serviceApi } from './serviceApi';

const backupEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getBackupStatus: build.query(defineQuery(getBackupStatus)),
    dismissBackupHint: build.mutation(defineMutation(dismissBackupHint)),
  }),
});

export const { useGetBackupStatusQuery, useDismissBackupHintMutation } =
  backupEndpoints;
