import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { findAsset } from './find-asset';

export async function loadAsset(fileName: string): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(findAsset<number>(fileName)).downloadAsync();
  if (localUri === null) throw new Error(`The asset ${fileName} has no localUri`);
  return new File(localUri).bytes();
}
