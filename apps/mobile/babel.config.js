module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Our modules have no import cycles, so their re-exports can be assignments and not getters,
      // which makes the bytecode smaller.
      test: (path = '') => !path.includes('node_modules'),
      assumptions: { constantReexports: true, enumerableModuleMeta: true },
    },
  ],
};
