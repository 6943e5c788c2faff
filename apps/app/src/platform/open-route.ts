import { Linking, Platform } from 'react-native';

/** Android's `geo:` scheme has no directions: it shows the address in the user's map app. */
const DIRECTIONS_URL = Platform.select({
  ios: 'maps://?daddr=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/directions?to=',
});

export async function openRoute(destinationAddress: string): Promise<void> {
  await Linking.openURL(DIRECTIONS_URL + encodeURIComponent(destinationAddress));
}
