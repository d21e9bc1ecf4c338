import { useEffect, useRef } from 'react';

/** Covers the phone's screen. `placement` is `center` or `bottom`. */
export function Overlay({ placement, onDismiss, children }) {
  const overlayRef = useRef(null);

  useEffect(() => {
    const previouslyFocusedElement = document.activeElement;
    overlayRef.current.focus();
    return () => previouslyFocusedElement.focus({ preventScroll: true });
  }, []);

  function handleKeyDown(event) {
    if (event.key === 'Escape') {
      onDismiss();
    }
  }

  return (
    <div
      ref={overlayRef}
      className="overlay"
      data-placement={placement}
      tabIndex={-1}
      onKeyDown={handleKeyDown}
    >
      <div className="overlay-backdrop" onClick={onDismiss} />
      {children}
    </div>
  );
}
