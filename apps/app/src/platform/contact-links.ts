import { convertToLatinDigits } from '@craftsman/domain/text/convert-to-latin-digits';
import { Linking, Platform } from 'react-native';

const MAP_SEARCH_URL = Platform.select({
  ios: 'maps://?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

export async function callPhoneNumber(phoneNumber: string): Promise<void> {
  const digits = convertToLatinDigits(phoneNumber)
    .replace('(0)', '')
    .replace(/[^\d+]/g, '');
  await Linking.openURL(`tel:${digits}`);
}

export async function composeEmail(address: string): Promise<void> {
  await Linking.openURL(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
}

export async function openMap(address: string): Promise<void> {
  await Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(address));
}
