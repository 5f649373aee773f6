// An unknown link opens the app at its start.
export { default } from './index.jsx';
