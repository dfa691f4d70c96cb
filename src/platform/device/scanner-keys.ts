/** When a field's event happened. React Native stamps it as it leaves the native side, however busy the app is. */
export function keyTime(event?: { timeStamp: number }): number {
  return event?.timeStamp || performance.now();
}
