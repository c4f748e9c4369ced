import { createContext, use, useEffect } from 'react';

interface LinkedJoinCodeState {
  joinCode: string;
  setJoinCode: (joinCode: string) => void;
}

/** A join code unwraps the household key, so it stays out of route parameters. */
export const LinkedJoinCodeContext = createContext<LinkedJoinCodeState>({
  joinCode: '',
  setJoinCode: () => undefined,
});

/** The code of the opened join link, or an empty string. Clears it on unmount. */
export function useLinkedJoinCode(): string {
  const { joinCode, setJoinCode } = use(LinkedJoinCodeContext);
  useEffect(() => () => setJoinCode(''), [setJoinCode]);
  return joinCode;
}
