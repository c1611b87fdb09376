import { createElement, type ReactElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL');

const appProps = { platform: createNativePlatform(), config: { apiUrl } };

registerRootComponent((): ReactElement => createElement(App, appProps));
