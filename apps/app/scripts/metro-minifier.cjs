const remapping = require('@jridgewell/remapping');
const { minifySync } = require('@swc/core');

module.exports = function minifyModule({ code, map, reserved }) {
  const result = minifySync(code, {
    module: false,
    compress: {},
    // The same names in every module compress better than each module's most frequent letters.
    mangle: { reserved, disableCharFreq: true },
    format: { asciiOnly: true, comments: false },
    sourceMap: true,
  });
  // swc can merge the two maps itself, but that yields positions beyond the end of the code.
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
