/** `variant` is `primary`, `secondary` or `text`. */
export function Button({ variant = 'secondary', type = 'button', ...props }) {
  return (
    <button type={type} className="button" data-variant={variant} {...props} />
  );
}
