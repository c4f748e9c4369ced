import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useToast } from './useToast';

interface EditorExit {
  /** Pass it to `FormScreen`, which then stops guarding the input. */
  isExiting: boolean;
  /** Shows `confirmation` and leaves the editor: with `action`, or back. */
  exitEditor: (confirmation: string, action?: NavigationAction) => void;
}

/** Leaves an editor after its save, one render later, when the discard guard is off. */
export function useEditorExit(): EditorExit {
  const navigation = useAppNavigation();
  const { showConfirmation } = useToast();
  const [exitAction, setExitAction] = useState<NavigationAction>();

  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return {
    isExiting: exitAction !== undefined,
    exitEditor: (confirmation, action = CommonActions.goBack()) => {
      showConfirmation(confirmation);
      setExitAction(action);
    },
  };
}
