/** Returns the Metro `config` with Lingui's transformer, which compiles imported `.po` files. */
function addCatalogTransformer(config) {
  return {
    ...config,
    resolver: { ...config.resolver, sourceExts: [...config.resolver.sourceExts, 'po'] },
    transformer: {
      ...config.transformer,
      babelTransformerPath: require.resolve('@lingui/metro-transformer/expo'),
    },
  };
}

module.exports = { addCatalogTransformer };
