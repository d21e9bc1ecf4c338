import { CardContent } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

export function ChoiceField({ label, ...controlProps }) {
  return (
    <CardContent>
      <Text variant="row">{label}</Text>
      <SegmentedControl label={label} {...controlProps} />
    </CardContent>
  );
}
