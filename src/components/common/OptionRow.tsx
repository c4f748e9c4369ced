import {
  CircleCheckIcon,
  CircleIcon,
  SquareCheckIcon,
  SquareIcon,
} from '../icons';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends ListRowContent {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  amount?: string;
  onPress: () => void;
}

const INDICATORS = {
  radio: { checked: CircleCheckIcon, unchecked: CircleIcon },
  checkbox: { checked: SquareCheckIcon, unchecked: SquareIcon },
};

export function OptionRow({ role, isChecked, onPress, ...content }: Props) {
  const { checked, unchecked } = INDICATORS[role];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListRow
        {...content}
        trailing={
          <Icon
            icon={isChecked ? checked : unchecked}
            color={isChecked ? 'primary' : 'textSecondary'}
            size={24}
          />
        }
      />
    </Touchable>
  );
}
