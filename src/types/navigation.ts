import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PremiumFeature } from '../domain/access';
import type { BillFilter } from '../domain/billFilter';
import type { Payer } from '../domain/payer';
import type { DocumentSummary } from '../domain/records/document';

export type RouteParameters = {
  Welcome: undefined;
  FirstProfile: undefined;
  Home: undefined;
  TaskList: undefined;
  BillList: { filter: BillFilter } | undefined;
  BillDetail: { billId: string };
  /** Without parameters, the editor starts an empty bill. */
  BillEditor:
    | { billId?: string; copyOfBillId?: string; documents?: DocumentSummary[] }
    | undefined;
  NoticeList: undefined;
  NoticeDetail: { noticeId: string };
  /** `billId` starts a notice that answers that bill. */
  NoticeEditor:
    | {
        noticeId?: string;
        replacesNoticeId?: string;
        payer?: Payer;
        billId?: string;
        documents?: DocumentSummary[];
      }
    | undefined;
  DocumentViewer: { documents: DocumentSummary[]; initialIndex: number };
  ProfileList: undefined;
  ProfileEditor: { profileId: string } | undefined;
  YearOverview: undefined;
  /** `profileId` is `null` for the household's plan. */
  YearPlanEditor: { year: number; profileId: string | null };
  Export: { taxYear: number } | undefined;
  /** `reason` is the feature that the user tried to use. */
  Paywall: { reason: PremiumFeature } | undefined;
  Settings: undefined;
  About: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  SyncSetup: undefined;
  SyncJoin: undefined;
  SyncDevices: undefined;
  SyncLog: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, RouteName>;

export type AppNavigation = NativeStackNavigationProp<RouteParameters>;
