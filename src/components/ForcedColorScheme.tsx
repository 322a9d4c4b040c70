import type { ReactNode } from 'react';
import type { ColorScheme } from '../theme/colors';
import { ColorSchemeContext } from '../theme/useColors';
import { FocusedStatusBar } from './FocusedStatusBar';

/** Shows a screen in `scheme` whatever the system's setting is. */
export function ForcedColorScheme({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={scheme}>
      <FocusedStatusBar backgroundScheme={scheme} />
      {children}
    </ColorSchemeContext>
  );
}
