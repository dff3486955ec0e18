export function PreviewTimePicker() {
  return null;
}
