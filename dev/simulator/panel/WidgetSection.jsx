import { useSimulator } from '../SimulatorContext';
import { WidgetContent } from '../WidgetContent';
import { Section } from './Section';

export function WidgetSection() {
  const { widget } = useSimulator().adapters;
  return (
    <Section title="Home screen widget" note="Tap it">
      <button type="button" className="widget" onClick={widget.tapWidget}>
        <WidgetContent />
      </button>
    </Section>
  );
}
