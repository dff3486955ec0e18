export function RestoreBackupButton() {
  return null;
}
