import { PaperProvider } from 'react-native-paper';

import { GestureRoot } from '@/components/gestures/GestureRoot';
import { KeyboardProvider } from '@/components/layout/keyboard';
import { layoutStyles, paperTheme } from '@/theme/tokens';
import { DataGate } from './DataGate';
import { ScreenStack } from './ScreenStack';

// Controls dim when pressed. A ripple would be the only motion on the screen.
const PAPER_SETTINGS = { rippleEffectEnabled: false };

export function AppShell() {
  return (
    <GestureRoot style={layoutStyles.fill}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <KeyboardProvider>
          <DataGate>
            <ScreenStack />
          </DataGate>
        </KeyboardProvider>
      </PaperProvider>
    </GestureRoot>
  );
}
