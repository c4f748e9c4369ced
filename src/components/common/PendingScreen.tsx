import { QueryState, type PendingQuery } from './QueryState';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';
import { ScrollContent } from './ScrollContent';

interface Props extends ScreenHeaderProps {
  queries: PendingQuery[];
}

/** What a screen renders while its `queries` load or after one has failed. */
export function PendingScreen({ queries, ...headerProps }: Props) {
  return (
    <ScreenLayout {...headerProps}>
      <ScrollContent>
        <QueryState queries={queries} />
      </ScrollContent>
    </ScreenLayout>
  );
}
