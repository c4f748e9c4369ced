import { useState } from 'react';
import { ExportPassphraseStep } from '../../components/backup/ExportPassphraseStep';
import { ExportShareStep } from '../../components/backup/ExportShareStep';
import type { ExportedBackup } from '../../services/backup/exportBackup';
import type { ScreenProps } from '../../types/navigation';

export function BackupExportScreen({
  navigation,
}: ScreenProps<'BackupExport'>) {
  const [backup, setBackup] = useState<ExportedBackup>();
  return backup ? (
    <ExportShareStep backup={backup} onDone={() => navigation.goBack()} />
  ) : (
    <ExportPassphraseStep onExported={setBackup} />
  );
}
