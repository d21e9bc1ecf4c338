.simulator[data-color-scheme='dark'] {
  color-scheme: dark;
  --page: #020617;
  --background: #0f172a;
  --card: #1e293b;
  --border: #334155;
  --field-border: #475569;
  --text: #f8fafc;
  --secondary-text: #94a3b8;
  --primary: #2563eb;
  --accent: #60a5fa;
  --selected: #172554;
  --warning: #fbbf24;
  --warning-fill: #451a03;
}

.simulator[data-color-scheme='light'] {
  color-scheme: light;
  --page: #cbd5e1;
  --background: #f1f5f9;
  --card: #ffffff;
  --border: #e2e8f0;
  --field-border: #94a3b8;
  --text: #0f172a;
  --secondary-text: #475569;
  --primary: #2563eb;
  --accent: #1d4ed8;
  --selected: #dbeafe;
  --warning: #92400e;
  --warning-fill: #fef3c7;
}
