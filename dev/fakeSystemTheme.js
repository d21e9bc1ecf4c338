export function createFakeSystemTheme() {
  const systemTheme = {
    appearance: 'system',

    setAppearance(appearance) {
      systemTheme.appearance = appearance;
    },
  };
  return systemTheme;
}
