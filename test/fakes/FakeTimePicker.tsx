export function FakeTimePicker() {
  return null;
}
