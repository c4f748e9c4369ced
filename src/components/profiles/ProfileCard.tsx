import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { getPayerRate } from '../../domain/claim';
import { PAYERS } from '../../domain/payer';
import { useFormats } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { ProfileSummary } from '../../services/profiles';
import { joinDetails } from '../../utils/joinDetails';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { ChevronRightIcon } from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';

interface Props {
  profile: ProfileSummary;
  profileIndex: number;
  onPress: () => void;
}

const AVATAR_TONES = [TONES.primary, TONES.info, TONES.warning, TONES.success];

export function ProfileCard({ profile, profileIndex, onPress }: Props) {
  const { t } = useTranslation(['profiles', 'common']);
  const { colors } = useTheme();
  const { formatPercent } = useFormats();
  const { background, foreground } =
    AVATAR_TONES[profileIndex % AVATAR_TONES.length] ?? TONES.primary;
  const [initial] = profile.name.toUpperCase();

  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="md">
          <View
            aria-hidden
            style={[styles.avatar, { backgroundColor: colors[background] }]}
          >
            <AppText
              variant="heading"
              color={foreground}
              allowFontScaling={false}
            >
              {initial}
            </AppText>
          </View>
          <Column isFlexible>
            <AppText variant="label">{profile.name}</AppText>
            <AppText variant="secondary">
              {joinDetails([
                t(`relation.${profile.relation}`),
                t('common:billCount', { count: profile.billCount }),
              ])}
            </AppText>
          </Column>
          <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
        </Row>
        <ProgressBar
          total={100}
          segments={PAYERS.map(payer => ({
            value: getPayerRate(profile, payer),
            color: PAYER_APPEARANCE[payer].tone,
          }))}
        />
        <Row isSpread>
          {PAYERS.map(payer => (
            <AppText
              key={payer}
              variant="fieldLabel"
              color={PAYER_APPEARANCE[payer].tone}
            >
              {t(`common:payer.${payer}`)}{' '}
              {formatPercent(getPayerRate(profile, payer))}
            </AppText>
          ))}
        </Row>
        <Divider />
        <AmountRow
          label={t('common:total.outstandingCents')}
          cents={profile.outstandingCents}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
