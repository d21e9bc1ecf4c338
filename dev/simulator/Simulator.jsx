import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Overlay } from './controls/Overlay';
import { SystemDialog } from './dialogs/SystemDialog';
import { Panel } from './panel/Panel';
import { SimulatorContext } from './SimulatorContext';
import { StatusBar } from './StatusBar';
import { useThemeStyle } from './useThemeStyle';

const MIN_WIDE_LAYOUT_WIDTH_PX = 840;

/** Renders `children`, the app, on the simulated phone. */
export function Simulator({ device, appStore, children }) {
  const context = useMemo(() => ({ ...device, appStore }), [device, appStore]);
  const themeStyle = useThemeStyle(appStore);
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH_PX;
  const { dialog } = useStore(device.adapters.systemUi.dialogStore);
  const [isSheetRequested, setIsSheetRequested] = useState(false);
  const isSheetOpen = isSheetRequested && !isWide;
  const closeSheet = () => setIsSheetRequested(false);

  return (
    <SimulatorContext value={context}>
      <div
        className="simulator"
        data-layout={isWide ? 'wide' : 'compact'}
        style={themeStyle}
      >
        <div className="phone">
          <StatusBar>
            {!isWide && (
              <button
                type="button"
                className="sheet-toggle"
                aria-expanded={isSheetOpen}
                onClick={() => setIsSheetRequested(!isSheetOpen)}
              >
                <span>Simulator</span>
              </button>
            )}
          </StatusBar>
          <div className="phone-screen">
            <main inert={isSheetOpen || dialog !== null}>{children}</main>
            {dialog && <SystemDialog key={dialog.name} dialog={dialog} />}
            {isSheetOpen && (
              <Overlay placement="bottom" onDismiss={closeSheet}>
                <Panel onClose={closeSheet} />
              </Overlay>
            )}
          </div>
        </div>
        {isWide && <Panel />}
      </div>
    </SimulatorContext>
  );
}
