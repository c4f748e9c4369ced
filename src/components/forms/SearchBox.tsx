import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { XIcon } from '../icons';
import { TextBox } from './TextBox';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Bounds the number of search terms, each of which is one SQL condition. */
const MAX_SEARCH_LENGTH = 200;

export function SearchBox({ value, onChangeText, ...boxProps }: Props) {
  const { t } = useTranslation();
  const label = t('searchText');
  return (
    <TextBox
      {...boxProps}
      aria-label={label}
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      value={value}
      onChangeText={text => onChangeText(text)}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t('actions.clear', { label })}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
