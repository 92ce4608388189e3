export function SharingControls() {
  return null;
}
