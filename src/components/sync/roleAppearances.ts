import type { Tone } from '../../constants/colors';
import type { MemberRole } from '../../types/sync';
import { EyeIcon, PencilIcon, type IconComponent } from '../icons';

export const ROLE_APPEARANCES: Record<
  MemberRole,
  { icon: IconComponent; tone: Tone }
> = {
  viewer: { icon: EyeIcon, tone: 'info' },
  owner: { icon: PencilIcon, tone: 'primary' },
};
