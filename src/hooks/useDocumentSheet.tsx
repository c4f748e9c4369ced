import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';

type SheetRenderer<Result> = (
  onClose: (result: Result | null) => void,
) => ReactElement;

interface DocumentSheet {
  sheetElement: ReactElement | null;
  /** Resolves the sheet's result, or `null` once the calling component has unmounted. */
  showSheet: <Result>(
    renderSheet: SheetRenderer<Result>,
  ) => Promise<Result | null>;
}

/** Lets an import await its sheets, one at a time. */
export function useDocumentSheet(): DocumentSheet {
  const [sheetElement, setSheetElement] = useState<ReactElement | null>(null);
  const sheetCountRef = useRef(0);
  const isMountedRef = useRef(false);
  const cancelSheetRef = useRef<() => void>(null);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      // The import must continue, or it would not remove its remaining files.
      cancelSheetRef.current?.();
    };
  }, []);

  function showSheet<Result>(
    renderSheet: SheetRenderer<Result>,
  ): Promise<Result | null> {
    if (!isMountedRef.current) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      cancelSheetRef.current = () => resolve(null);
      sheetCountRef.current += 1;
      const sheetNumber = sheetCountRef.current;
      setSheetElement(
        <Fragment key={sheetNumber}>
          {renderSheet(result => {
            // A newer sheet can open while this one is still closing.
            if (sheetNumber === sheetCountRef.current) {
              setSheetElement(null);
            }
            resolve(result);
          })}
        </Fragment>,
      );
    });
  }

  return { sheetElement, showSheet };
}
