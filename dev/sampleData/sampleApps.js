function defineApp(name, label, iconName, color) {
  return { packageName: `com.example.${name}`, label, iconName, color };
}

export const SAMPLE_APPS = [
  defineApp('messages', 'Amble Messages', 'message-text', '#2563eb'),
  defineApp('bank', 'Ardent Bank', 'bank', '#0d9488'),
  defineApp('chat', 'Burble Chat', 'chat', '#16a34a'),
  defineApp('cafe', 'Café Lumé', 'coffee', '#92400e'),
  defineApp('calendar', 'Daymark Calendar', 'calendar', '#ea580c'),
  defineApp('phone', 'Dialwell Phone', 'phone', '#059669'),
  defineApp('weather', 'Drizzlo Weather', 'weather-partly-cloudy', '#0284c7'),
  defineApp('books', 'Foliary Books', 'book-open-page-variant', '#9f1239'),
  defineApp(
    'rail',
    'Greater Northvale Regional Rail Tickets and Live Departures',
    'train',
    '#1e40af',
  ),
  defineApp('home', 'Hearthly Home', 'home-automation', '#b45309'),
  defineApp('teams', 'Huddlo Work', 'forum', '#6d28d9'),
  defineApp('taxi', 'Kerbly Rides', 'taxi', '#a16207'),
  defineApp('doorbell', 'Knockly Doorbell', 'doorbell-video', '#7c3aed'),
  defineApp('camera', 'Lumeno Camera', 'camera', '#475569'),
  defineApp('baby', 'Lullo Baby Monitor', 'baby-face-outline', '#c026d3'),
  defineApp('news', 'Morning Ledgerline', 'newspaper-variant', '#57534e'),
  defineApp('parcels', 'Parcelope', 'package-variant-closed', '#c2410c'),
  defineApp('pills', 'Pillwise Reminder', 'pill', '#0891b2'),
  defineApp('mail', 'Quillo Mail', 'email', '#dc2626'),
  defineApp('flights', 'Skylarra Air', 'airplane', '#0369a1'),
  defineApp('fitness', 'Stridely Fitness', 'run', '#db2777'),
  defineApp(
    'tasks',
    'Tickly Tasks',
    'checkbox-marked-circle-outline',
    '#4f46e5',
  ),
  defineApp('shop', 'Trundle Market', 'cart', '#4d7c0f'),
  defineApp('music', 'Tunewell Music', 'music', '#e11d48'),
  defineApp('maps', 'Wayfern Maps', 'map-marker', '#15803d'),
  {
    ...defineApp(
      'updater',
      'System Updater',
      'cellphone-arrow-down',
      '#64748b',
    ),
    hasLauncherEntry: false,
  },
];

export function getAppLabel(packageName) {
  const app = SAMPLE_APPS.find(
    sampleApp => sampleApp.packageName === packageName,
  );
  return app?.label ?? packageName;
}
