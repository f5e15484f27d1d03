import * as Location from 'expo-location';

const HOUR = 3_600_000;

export const askForLocation = async () => (await Location.requestForegroundPermissionsAsync()).granted;

/** A coarse `{ latitude, longitude }`, or null. It never asks for permission. */
export async function locate() {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  const coarse = { accuracy: Location.Accuracy.Lowest, mayShowUserSettingsDialog: false };
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: HOUR })) ??
    (await Location.getCurrentPositionAsync(coarse).catch(() => null));
  return position?.coords ?? null;
}
