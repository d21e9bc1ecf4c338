import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';

export function Dialog({ iconName, title, description, children }) {
  return (
    <div className="dialog stack" role="dialog" aria-label={title}>
      <p className="dialog-origin">
        <Icon name={iconName} />
        Simulated system screen
      </p>
      <h2>{title}</h2>
      {description && <p className="dialog-description">{description}</p>}
      {children}
    </div>
  );
}

/** `children` are the buttons that follow the dismissing one. */
export function DialogActions({ dismissLabel = 'Cancel', onClose, children }) {
  return (
    <div className="dialog-actions">
      <Button variant="text" onClick={() => onClose(null)}>
        {dismissLabel}
      </Button>
      {children}
    </div>
  );
}

export function DialogOption({ iconName, title, detail, onSelect }) {
  return (
    <button type="button" className="option" onClick={onSelect}>
      <Icon name={iconName} />
      <span className="two-line-text">
        <span>{title}</span> <small>{detail}</small>
      </span>
    </button>
  );
}
