import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createJoinLink, formatJoinCode } from '../../domain/sync/joinCode';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { usePlatform } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { MemberRole } from '../../types/sync';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { QrCode } from '../common/QrCode';
import { ShareIcon } from '../icons';
import { ROLE_APPEARANCES } from './roleAppearances';

interface Props {
  joinCode: string;
  role: MemberRole;
}

export function InviteCard({ joinCode, role }: Props) {
  const { t } = useTranslation('sync');
  const { shareSheet } = usePlatform();
  const { showError } = useToast();
  const isNarrow = useIsNarrow();
  const link = createJoinLink(joinCode);
  const code = formatJoinCode(joinCode);
  // The code is stored nowhere, so returning to Home would lose it.
  useRetainedScreen(true);

  function shareInvite() {
    shareSheet
      .shareText(t('invite.shareText', { link, code }))
      .catch(showError);
  }

  return (
    <Card>
      <Column gap="sm" style={styles.invite}>
        <Badge {...ROLE_APPEARANCES[role]} label={t(`invite.${role}.badge`)} />
        <QrCode label={t('invite.qrCode')} payload={link} />
        <AppText
          selectable
          variant={isNarrow ? 'smallAmount' : 'amount'}
          isCentered
        >
          {code}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('invite.validity')}
        </AppText>
      </Column>
      <Button
        variant="outline"
        icon={ShareIcon}
        isCompact
        label={t('invite.share')}
        onPress={shareInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center' },
});
