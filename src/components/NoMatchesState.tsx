import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { SpotIllustration } from './art/SpotIllustration';
import { EmptyState } from './EmptyState';

/** The state of a search with no results. `children` are buttons that lead onwards. */
export function NoMatchesState({ children }: { children?: ReactNode }) {
  return (
    <EmptyState
      illustration={<SpotIllustration icon={SearchX} />}
      title="No matches"
      message="Check the spelling, or try a shorter search."
    >
      {children}
    </EmptyState>
  );
}
