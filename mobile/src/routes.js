// Only Metro knows require.context, so it stays apart from the root, which tests import.
export const routes = require.context('../app', true, /\.jsx$/);
