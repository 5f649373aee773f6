// Puts the server at the preview's own origin, under /api, so that the shipped server needs no CORS.
const { createProxyMiddleware } = require('http-proxy-middleware');

exports.createApiProxy = (target) =>
  createProxyMiddleware({
    target,
    changeOrigin: true,
    pathFilter: '/api/',
    pathRewrite: { '^/api': '' },
    // A server that is down must look as it does to a phone: no answer, rather than the proxy's 504.
    on: { error: (_error, request) => request.socket.destroy() },
  });
