import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Keyboard, Platform } from 'react-native';
import { changeOpenSheetCount } from '../store/slices/sessionSlice';
import { useStoreDispatch } from './useStore';

const TRANSITION = {
  duration: 180,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
/** iOS refuses to present a view while the modal is still being removed. */
const MODAL_REMOVAL_MS = 80;

export interface Sheet {
  isPresented: boolean;
  /** From 0 (hidden) to 1 (shown). */
  visibility: Animated.Value;
  /** `afterClose` runs once it is safe to open another sheet or a system dialog. */
  closeSheet: (afterClose?: () => void) => void;
}

/** Controls a `BottomSheet` that opens on mount. `onClose` must unmount it. */
export function useSheet(onClose: () => void): Sheet {
  const dispatch = useStoreDispatch();
  const [visibility] = useState(() => new Animated.Value(0));
  const [isPresented, setIsPresented] = useState(true);
  const isClosingRef = useRef(false);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(visibility, { ...TRANSITION, toValue: 1 }).start();
  }, [visibility]);

  useEffect(() => {
    dispatch(changeOpenSheetCount(1));
    return () => {
      dispatch(changeOpenSheetCount(-1));
    };
  }, [dispatch]);

  function closeSheet(afterClose?: () => void) {
    if (isClosingRef.current) {
      return;
    }
    isClosingRef.current = true;

    function finishClosing() {
      onClose();
      afterClose?.();
    }

    Animated.timing(visibility, { ...TRANSITION, toValue: 0 }).start(() => {
      if (Platform.OS === 'ios') {
        setIsPresented(false);
        setTimeout(finishClosing, MODAL_REMOVAL_MS);
      } else {
        finishClosing();
      }
    });
  }

  return { isPresented, visibility, closeSheet };
}
