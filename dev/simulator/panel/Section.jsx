export function Section({ title, note, children }) {
  return (
    <section className="panel-section stack" aria-label={title}>
      <div className="section-heading">
        <h3>{title}</h3>
        {note && <span>{note}</span>}
      </div>
      {children}
    </section>
  );
}
