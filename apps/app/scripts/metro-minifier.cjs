const { minifySync } = require('@swc/core');

module.exports = function minifyModule({ code, map, reserved }) {
  const result = minifySync(code, {
    module: false,
    compress: {},
    // The same names in every module compress better than each module's most frequent letters.
    mangle: { reserved, disableCharFreq: true },
    format: { asciiOnly: true, comments: false },
    sourceMap: { content: JSON.stringify(map) },
  });
  return { code: result.code, map: JSON.parse(result.map) };
};
