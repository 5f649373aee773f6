// Metro for the browser preview. SERVER_URL says where /api leads.
const { getDefaultConfig } = require('expo/metro-config');
const { createApiProxy } = require('./preview/apiProxy.cjs');

const config = getDefaultConfig(__dirname);
const apiProxy = createApiProxy(process.env.SERVER_URL ?? 'http://127.0.0.1:8090');

config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  apiProxy(request, response, () => metro(request, response, next));

module.exports = config;
