import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { ServiceFailure } from '../../store/api/serviceApi';
import { TriangleAlertIcon } from '../icons';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

export interface PendingQuery {
  error?: ServiceFailure | SerializedError;
  refetch: () => unknown;
}

/** Shown until `queries` have data: the first error among them, else a spinner. */
export function QueryState({ queries }: { queries: PendingQuery[] }) {
  const { t } = useTranslation(['common', 'errors']);
  const failedQuery = queries.find(query => query.error);
  if (!failedQuery?.error) {
    return <Spinner />;
  }

  const errorCode =
    'endpointType' in failedQuery.error ? failedQuery.error.code : 'unexpected';
  return (
    <StateMessage
      icon={TriangleAlertIcon}
      tone="warning"
      title={t('loadFailed')}
      message={t(`errors:${errorCode}`)}
    >
      {errorCode !== 'not_found' && (
        <Button label={t('actions.retry')} onPress={failedQuery.refetch} />
      )}
    </StateMessage>
  );
}

/** Fills its container or, with `isInline`, replaces one control. */
export function Spinner({ isInline }: { isInline?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={isInline ? styles.inlineSpinner : styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl },
  inlineSpinner: {
    width: MIN_HEIGHTS.touchTarget,
    height: MIN_HEIGHTS.touchTarget,
  },
});
