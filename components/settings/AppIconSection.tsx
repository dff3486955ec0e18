export function AppIconSection() {
  return null;
}
