import './src/device/configure-zod';
import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { createBrowserDevice } from './src/device/browser';

registerRootComponent(createApp(createBrowserDevice()));
