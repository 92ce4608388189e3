export function PhoneControls() {
  return null;
}
