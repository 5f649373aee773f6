// The phone's entry: hands the real device modules to the root.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
// First of the app's modules, so that a crash while the others load is reported too.
import { crashes } from './src/device/crashes.js';
import { commonParts } from './src/device/common.js';
import { files } from './src/device/files.js';
import { vault } from './src/device/vault.js';
import { Root } from './src/Root.jsx';
import { routes } from './src/routes.js';

const device = { ...commonParts(process.env.EXPO_PUBLIC_SERVER_URL), vault, files, crashes };

registerRootComponent(() => createElement(Root, { device, routes }));
