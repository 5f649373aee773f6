// The browser preview's entry: the real app, handed stand-ins for the parts that a browser lacks.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { commonParts } from '../../mobile/src/device/common.js';
import { Root } from '../../mobile/src/Root.jsx';
import { routes } from '../../mobile/src/routes.js';
import { openDatabase } from './database.js';
import { files } from './files.js';
import './onDemand.js';
import { vault } from './vault.js';

const device = {
  ...commonParts(`${location.origin}/api`),
  openDatabase,
  vault,
  files,
  crashes: { report: (error) => console.error('Crash report:', error) },
};

registerRootComponent(() => createElement(Root, { device, routes }));
