import { useId } from 'react';

export function Input({ label, onChange, ...inputProps }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        autoComplete="off"
        onChange={event => onChange(event.target.value)}
        {...inputProps}
      />
    </div>
  );
}
