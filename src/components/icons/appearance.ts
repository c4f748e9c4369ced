import type { Tone } from '../../constants/colors';
import type { DisplayStatus } from '../../domain/claim';
import type { Payer } from '../../domain/payer';
import type { BillCategory } from '../../domain/records/bill';
import {
  CheckIcon,
  CircleDashedIcon,
  CircleDotDashedIcon,
  GlassesIcon,
  HandHeartIcon,
  HospitalIcon,
  LandmarkIcon,
  MinusIcon,
  PauseIcon,
  PillIcon,
  ReceiptTextIcon,
  SendIcon,
  ShieldCheckIcon,
  SmileIcon,
  StethoscopeIcon,
  XIcon,
  type IconComponent,
} from '.';

export interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

export const PAYER_APPEARANCE = {
  benefits: { icon: LandmarkIcon, tone: 'primary' },
  insurer: { icon: ShieldCheckIcon, tone: 'info' },
} as const satisfies Record<Payer, Appearance>;

export const STATUS_APPEARANCE: Record<DisplayStatus, Appearance> = {
  not_submitted: { icon: CircleDashedIcon, tone: 'neutral' },
  held_back: { icon: PauseIcon, tone: 'neutral' },
  submitted: { icon: SendIcon, tone: 'info' },
  partly_reimbursed: { icon: CircleDotDashedIcon, tone: 'warning' },
  reimbursed: { icon: CheckIcon, tone: 'success' },
  rejected: { icon: XIcon, tone: 'danger' },
  not_applicable: { icon: MinusIcon, tone: 'neutral' },
};

export const CATEGORY_ICONS: Record<BillCategory, IconComponent> = {
  doctor: StethoscopeIcon,
  dentist: SmileIcon,
  pharmacy: PillIcon,
  hospital: HospitalIcon,
  aids: GlassesIcon,
  care: HandHeartIcon,
  other: ReceiptTextIcon,
};
