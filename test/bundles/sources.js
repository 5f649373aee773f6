// Judges the paths in a phone bundle's source map, which start at the repository's root.

// A list of what may ship, so that a path written in a way that nobody foresaw fails the check.
const SHIPPED = [
  /^\/mobile\/(index\.js$|(app|src|assets)[/?])/,
  /^\/core\/src\//,
  /^\/(mobile\/|core\/)?node_modules\/(?!@caderneta\/)/,
  // Metro's and Expo's own generated modules.
  /^(__prelude__$|\0polyfill:|\/?\0shim:)/,
];

// A map without these is not the app's, and would prove nothing.
const EXPECTED = ['/mobile/index.js', '/mobile/app/_layout.jsx', '/mobile/src/device/vault.js'];

// One wrong import brings each of these back: all of Paper, every icon font or weight of Inter, xlsx's code pages.
const DEAD_WEIGHT = [
  'react-native-paper/lib/module/index.js',
  '@expo/vector-icons/build/Ionicons.js',
  '@expo-google-fonts/inter/index.js',
  'xlsx/dist/cpexcel.js',
].map((path) => `/node_modules/${path}`);

const isOurTest = (path) => /\.(test|spec)\.jsx?$/.test(path) && !path.includes('/node_modules/');
const mayShip = (path) =>
  SHIPPED.some((place) => place.test(path)) && !path.includes('/../') && !isOurTest(path);

export const sourceProblems = (sources) => [
  ...sources.filter((path) => !mayShip(path)).map((path) => `must not ship: ${path}`),
  ...DEAD_WEIGHT.filter((path) => sources.includes(path)).map((path) => `not needed: ${path}`),
  ...EXPECTED.filter((path) => !sources.includes(path)).map((path) => `missing: ${path}`),
];
