import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type {
  DocumentOwner,
  DocumentSummary,
} from '../../domain/records/document';
import { usePremiumGuard } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocumentIntake } from '../../hooks/useDocumentIntake';
import { useIntentHandler } from '../../hooks/useIntentHandler';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { ImportIndicator } from './ImportIndicator';
import { IncomingFileSheet } from './IncomingFileSheet';

/**
 * Imports a PDF that another app opened with this one. Mount it outside the
 * navigator: iOS does not present the sheets of a covered screen.
 */
export function IncomingFileHandler() {
  const navigation = useAppNavigation();
  const guardFeature = usePremiumGuard();
  const [documents, setDocuments] = useState<DocumentSummary[]>([]);
  const { startUrlImport, isBusy, intakeSheet } =
    useDocumentIntake(setDocuments);
  const [document] = documents;
  useRetainedScreen(document !== undefined);

  // `navigate` would pass the parameters to an editor that is already open.
  function pushEditor(routeName: 'BillEditor' | 'NoticeEditor') {
    navigation.dispatch(StackActions.push(routeName, { documents }));
  }

  function handleChoice(ownerType: DocumentOwner['ownerType']) {
    if (ownerType === 'bill') {
      guardFeature('add_bill', () => pushEditor('BillEditor'));
    } else {
      pushEditor('NoticeEditor');
    }
  }

  if (document) {
    return (
      <IncomingFileSheet
        document={document}
        onChoose={handleChoice}
        onClose={() => setDocuments([])}
      />
    );
  }
  if (!isBusy) {
    return <FileUrlListener onFileUrl={startUrlImport} />;
  }
  return (
    intakeSheet ?? (
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <ImportIndicator style={styles.indicator} />
      </View>
    )
  );
}

/** Mounted only between imports, so a file that arrives during one stays pending. */
function FileUrlListener({ onFileUrl }: { onFileUrl: (url: string) => void }) {
  useIntentHandler('fileUrl', onFileUrl);
  return null;
}

const styles = StyleSheet.create({
  // A file that a cloud app downloads slowly must not block this app.
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  indicator: {
    padding: SPACING.xl,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  },
});
