import { getAccess } from '../../services/access';
import { defineQuery, serviceApi } from './serviceApi';

export const accessEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getAccess: build.query(defineQuery(getAccess)),
  }),
});

export const { useGetAccessQuery } = accessEndpoints;
