module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        // NativeWind wraps each view that it compiles in a component, and no library uses `className`.
        exclude: (filename) => Boolean(filename?.includes('node_modules')),
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
  };
};
