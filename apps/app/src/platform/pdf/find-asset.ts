/** Metro bundles the files that these calls match, so their arguments must be literals. */
function listAssetContexts(): __MetroModuleApi.RequireContext[] {
  return [
    require.context('../../../../../packages/paperwork/fonts', false, /\.ttf$/),
    require.context(
      '../../../../../node_modules/@fontsource',
      true,
      /-(bengali|devanagari|ethiopic|tamil|thai)-[47]00-normal\.woff$|-(emoji-emoji|2-symbols|math-latin)-400-normal\.woff$/,
    ),
    require.context(
      '../../../../../node_modules/@fontsource-variable',
      true,
      /-\d+-wght-normal\.woff2$/,
    ),
    require.context(
      '../../../../../node_modules/pdfjs-dist',
      true,
      /(jbig2|openjpeg)\.wasm$|Foxit\w+\.pfb$/,
    ),
  ];
}

/** Finds a font or a WebAssembly module. Metro provides a URL on the web and an asset id on a phone. */
export function findAsset<Source extends string | number>(fileName: string): Source {
  for (const context of listAssetContexts()) {
    const key = context.keys().find((path) => path.endsWith(`/${fileName}`));
    if (key !== undefined) return context<Source>(key);
  }
  throw new Error(`No bundled asset has the fileName ${fileName}`);
}
