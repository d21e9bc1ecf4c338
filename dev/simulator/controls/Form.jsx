export function Form({ onSubmit, children }) {
  function handleSubmit(event) {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      {children}
    </form>
  );
}
