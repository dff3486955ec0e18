export function BackupPrompt() {
  return null;
}
