import regularUrl from '../../assets/fonts/Figtree-Regular.ttf?url';
import semiBoldUrl from '../../assets/fonts/Figtree-SemiBold.ttf?url';
import type { PdfFontName } from '../../src/types/platform';

const FONT_URLS = {
  'Figtree-Regular': regularUrl,
  'Figtree-SemiBold': semiBoldUrl,
};

export async function loadFont(name: PdfFontName): Promise<Uint8Array> {
  const response = await fetch(FONT_URLS[name]);
  return new Uint8Array(await response.arrayBuffer());
}
