import type { Bill } from '../domain/records/bill';
import type { Entity, EntityRecords } from '../domain/records/entities';
import type { Notice } from '../domain/records/notice';
import type { Profile } from '../domain/records/profile';
import { createBillSearchText } from '../domain/searchText';
import type { Tables } from './schema';

interface RowMapper<Model, Row> {
  toRow: (record: Model) => Row;
  toRecord: (row: Row) => Model;
}

export const ROW_MAPPERS: {
  [Name in Entity]: RowMapper<EntityRecords[Name], Tables[Name]>;
} = {
  profiles: {
    toRow: profile => ({
      ...profile,
      earlierRates: JSON.stringify(profile.earlierRates),
    }),
    toRecord: row => ({
      ...row,
      earlierRates: JSON.parse(row.earlierRates) as Profile['earlierRates'],
    }),
  },
  bills: {
    toRow: bill => ({
      ...bill,
      holdForRefund: Number(bill.holdForRefund),
      rateOverride: JSON.stringify(bill.rateOverride),
      submissions: JSON.stringify(bill.submissions),
      searchText: createBillSearchText(bill),
    }),
    toRecord: ({ searchText, ...row }) => ({
      ...row,
      holdForRefund: row.holdForRefund === 1,
      rateOverride: JSON.parse(row.rateOverride) as Bill['rateOverride'],
      submissions: JSON.parse(row.submissions) as Bill['submissions'],
    }),
  },
  notices: {
    toRow: notice => ({
      ...notice,
      withholdings: JSON.stringify(notice.withholdings),
    }),
    toRecord: row => ({
      ...row,
      withholdings: JSON.parse(row.withholdings) as Notice['withholdings'],
    }),
  },
  noticeItems: { toRow: item => item, toRecord: row => row },
  documents: { toRow: document => document, toRecord: row => row },
  yearPlans: { toRow: plan => plan, toRecord: row => row },
};
