import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_HEIGHTS, RADII, SPACING } from '../../constants/layout';
import type { DocumentSummary } from '../../domain/records/document';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocumentIntake } from '../../hooks/useDocumentIntake';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import type { LabeledAction } from '../common/TextLink';
import { Touchable } from '../common/Touchable';
import {
  FileTextIcon,
  ScanLineIcon,
  TrashIcon,
  XIcon,
  type IconComponent,
} from '../icons';
import { DocumentThumbnail, THUMBNAIL_HEIGHT } from './DocumentThumbnail';
import { ImportIndicator } from './ImportIndicator';

interface Props {
  documents: DocumentSummary[];
  onAdd: (documents: DocumentSummary[]) => void;
  onRemove: (documentId: string) => void;
}

/** An editor's documents, followed by the tiles that add more. */
export function DocumentStrip({ documents, onAdd, onRemove }: Props) {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { startScan, startPdfImport, isBusy, intakeSheet } =
    useDocumentIntake(onAdd);
  const [documentToRemove, setDocumentToRemove] =
    useState<DocumentSummary | null>(null);

  return (
    <View>
      <Row gap="md" isWrapping>
        {documents.map((document, initialIndex) => (
          <View key={document.id}>
            <Touchable
              aria-label={t('view', { fileName: document.fileName })}
              onPress={() =>
                navigation.navigate('DocumentViewer', {
                  documents,
                  initialIndex,
                })
              }
            >
              <DocumentThumbnail document={document} />
            </Touchable>
            <RemoveButton
              label={t('remove.label', { fileName: document.fileName })}
              onPress={() => setDocumentToRemove(document)}
            />
          </View>
        ))}
        <Row style={[styles.tiles, isNarrow && styles.fullWidth]}>
          {isBusy ? (
            <ImportIndicator style={styles.tile} />
          ) : (
            <>
              <AddTile
                icon={ScanLineIcon}
                label={t('scan')}
                onPress={startScan}
              />
              <AddTile
                icon={FileTextIcon}
                label={t('choosePdf')}
                onPress={startPdfImport}
              />
            </>
          )}
        </Row>
      </Row>
      {intakeSheet}
      {documentToRemove && (
        <ConfirmationSheet
          icon={TrashIcon}
          tone="danger"
          title={t('remove.title')}
          message={t('remove.message', { fileName: documentToRemove.fileName })}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => onRemove(documentToRemove.id)}
          onClose={() => setDocumentToRemove(null)}
        />
      )}
    </View>
  );
}

function RemoveButton({ label, onPress }: LabeledAction) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.removeButton}>
      <View
        style={[
          styles.removeBadge,
          {
            borderColor: colors.background,
            backgroundColor: colors.textSecondary,
          },
        ]}
      >
        <Icon icon={XIcon} color="surface" size={14} />
      </View>
    </Touchable>
  );
}

function AddTile({
  icon,
  label,
  onPress,
}: LabeledAction & { icon: IconComponent }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon icon={icon} color="primary" size={22} />
      <AppText variant="fieldLabel" color="primary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, flexBasis: 200, alignItems: 'stretch' },
  fullWidth: { flexBasis: '100%' },
  tile: {
    flex: 1,
    minHeight: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  removeButton: {
    position: 'absolute',
    top: -14,
    right: -14,
    width: MIN_HEIGHTS.touchTarget,
    height: MIN_HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: 3, borderWidth: 2, borderRadius: RADII.pill },
});
