import type { Schema } from '../validation';
import { billSchema, type Bill } from './bill';
import { documentSchema, type DocumentRecord } from './document';
import {
  noticeItemSchema,
  noticeSchema,
  type Notice,
  type NoticeItem,
} from './notice';
import { profileSchema, type Profile } from './profile';
import { yearPlanSchema, type YearPlan } from './yearPlan';

/** The household's data: what a backup contains and sync transfers. */
export const ENTITIES = [
  'profiles',
  'bills',
  'notices',
  'noticeItems',
  'documents',
  'yearPlans',
] as const;

export type Entity = (typeof ENTITIES)[number];

export interface EntityRecords {
  profiles: Profile;
  bills: Bill;
  notices: Notice;
  noticeItems: NoticeItem;
  documents: DocumentRecord;
  yearPlans: YearPlan;
}

export const RECORD_SCHEMAS: {
  [Name in Entity]: Schema<EntityRecords[Name]>;
} = {
  profiles: profileSchema,
  bills: billSchema,
  notices: noticeSchema,
  noticeItems: noticeItemSchema,
  documents: documentSchema,
  yearPlans: yearPlanSchema,
};

/** Records of several entities that are written together. */
export type RecordSet = { [Name in Entity]?: EntityRecords[Name][] };
