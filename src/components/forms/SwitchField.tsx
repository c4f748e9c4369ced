import { memo } from 'react';
import type { FieldBinding } from '../../hooks/useForm';
import type { ListRowContent } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

type Props = FieldBinding<boolean> & Pick<ListRowContent, 'title' | 'subtitle'>;

export const SwitchField = memo(function SwitchField({
  name,
  value,
  onChange,
  title,
  subtitle,
}: Props) {
  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={value}
      onToggle={isOn => onChange(name, isOn)}
    />
  );
});
