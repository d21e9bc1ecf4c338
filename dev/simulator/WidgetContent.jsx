import { useStore } from 'zustand';
import { Icon } from './controls/Icon';
import { useSimulator } from './SimulatorContext';

const ICON_NAMES_BY_STATE = {
  active: 'vibrate',
  muted: 'bell-off',
  locked: 'lock',
};

const INITIAL_CONTENT = { state: 'locked', title: 'Thrum', subtitle: '' };

export function WidgetContent() {
  const { displayStore } = useSimulator();
  const { state, title, subtitle } = useStore(
    displayStore,
    ({ widgetContent }) => widgetContent ?? INITIAL_CONTENT,
  );
  return (
    <>
      <span className="widget-icon" data-state={state}>
        <Icon name={ICON_NAMES_BY_STATE[state]} />
      </span>
      <span className="two-line-text">
        <span>{title}</span> <small>{subtitle}</small>
      </span>
    </>
  );
}
