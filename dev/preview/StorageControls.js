export function StorageControls() {
  return null;
}
