import { Row } from './Row';
import { SwitchIndicator } from './SwitchIndicator';

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
