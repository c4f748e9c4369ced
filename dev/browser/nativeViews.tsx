import { useEffect, useState, type ComponentType } from 'react';
import { Modal } from 'react-native';
import type {
  DatePickerProps,
  PdfViewProps,
} from '../../src/types/nativeViews';
import type { FileSystem } from '../../src/types/files';
import { createFileUrl } from './fileExchange';

export function BrowserDatePicker(props: DatePickerProps) {
  return props.isVisible && <DateDialog {...props} />;
}

function DateDialog({
  date,
  minimumDate,
  maximumDate,
  isDarkTheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [chosenDate, setChosenDate] = useState(date);
  return (
    <Modal aria-label="Date picker" transparent onRequestClose={onCancel}>
      <form
        className="date-picker"
        style={{ colorScheme: isDarkTheme ? 'dark' : 'light' }}
        action={() => onConfirm(chosenDate)}
      >
        <input
          aria-label="Picked date"
          type="date"
          required
          autoFocus
          min={minimumDate}
          max={maximumDate ?? '9999-12-31'}
          value={chosenDate}
          onChange={event => setChosenDate(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </Modal>
  );
}

export function createBrowserPdfView(
  fileSystem: FileSystem,
): ComponentType<PdfViewProps> {
  return function BrowserPdfView({ path }: PdfViewProps) {
    const [url, setUrl] = useState<string>();
    useEffect(() => {
      void createFileUrl(fileSystem, path, 'application/pdf').then(setUrl);
    }, [path]);
    return (
      url && (
        <iframe
          className="pdf-view"
          title="PDF"
          src={`${url}#toolbar=0&navpanes=0&view=FitH`}
        />
      )
    );
  };
}
