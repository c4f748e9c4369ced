import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { XIcon, type IconComponent } from '../icons';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { INPUT_PADDING, InputBox } from './InputBox';

interface Props extends FieldTexts {
  /** `undefined` while nothing is chosen. */
  valueText: string | undefined;
  icon: IconComponent;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  valueText,
  icon,
  onPress,
  onClear,
  ...texts
}: Props) {
  const { t } = useTranslation();
  const displayedText = valueText ?? t('actions.choose');
  const isClearable = onClear && valueText !== undefined;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...texts}>
      <InputBox hasError={texts.error !== undefined}>
        <Touchable
          aria-label={`${texts.label}: ${displayedText}`}
          onPress={handlePress}
          style={[styles.button, isClearable && styles.clearable]}
        >
          <AppText
            color={valueText === undefined ? 'textSecondary' : 'textPrimary'}
          >
            {displayedText}
          </AppText>
          {!isClearable && <Icon icon={icon} color="textSecondary" size={18} />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon={XIcon}
            label={t('actions.clear', { label: texts.label })}
            onPress={onClear}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: MIN_HEIGHTS.input - 2,
    paddingHorizontal: INPUT_PADDING,
  },
  clearable: { paddingRight: 0 },
});
