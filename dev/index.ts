import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';

import { installBrowserPolyfills } from './browser-polyfills';
import { createBrowserServices } from './browser-services';
import { applyDevOptions, getProtocolFiles } from './options';

const isBrowser = Platform.OS === 'web';
const queries = [process.env.EXPO_PUBLIC_DEV_OPTIONS, isBrowser && window.location.search.slice(1)];
const options = new URLSearchParams(queries.filter(Boolean).join('&').replaceAll(',', '&'));
const services = isBrowser ? createBrowserServices() : createDeviceServices();

if (isBrowser) installBrowserPolyfills();
registerApp(applyDevOptions(services, options), getProtocolFiles(options));
