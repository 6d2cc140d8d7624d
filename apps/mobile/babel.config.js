module.exports = {
  // zustand/middleware uses import.meta, which a web bundle cannot contain.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
