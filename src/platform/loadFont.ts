import { MainBundlePath, readFileAssets } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';
import type { PdfFontName } from '../types/platform';
import { fileSystem } from './fileSystem';

export async function loadFont(name: PdfFontName): Promise<Uint8Array> {
  // Only iOS has a main bundle. Android packages the fonts as assets.
  if (MainBundlePath) {
    return fileSystem.readFile(`${MainBundlePath}/${name}.ttf`);
  }
  return toByteArray(await readFileAssets(`fonts/${name}.ttf`, 'base64'));
}
