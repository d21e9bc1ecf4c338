import { Icon } from './Icon';
import { Row } from './Row';

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      titleLineCount={2}
      trailing={
        isSelected ? (
          <Icon name="check-circle" color="accent" />
        ) : (
          <Icon name="circle-outline" />
        )
      }
      {...rowProps}
    />
  );
}
