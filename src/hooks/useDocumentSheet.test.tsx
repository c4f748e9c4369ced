import { act, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';
import { useDocumentSheet } from './useDocumentSheet';

it('keeps a sheet that opens before the previous one has closed', () => {
  const { result } = renderHook(useDocumentSheet);
  let closeFirstSheet: (result: null) => void;
  act(() => {
    void result.current.showSheet(onClose => {
      closeFirstSheet = onClose;
      return <View />;
    });
    void result.current.showSheet(() => <View />);
  });

  act(() => closeFirstSheet(null));

  expect(result.current.sheetElement).not.toBeNull();
});
