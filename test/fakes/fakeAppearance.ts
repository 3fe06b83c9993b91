export function createFakeAppearance() {
  const appearance = {
    theme: 'system',
    setTheme(preference: string) {
      appearance.theme = preference;
    },
  };
  return appearance;
}
