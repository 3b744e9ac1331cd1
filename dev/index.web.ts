import '@lca/app/src/device/configure-zod';
import { createApp } from '@lca/app/src/create-app';
import { createBrowserDevice } from '@lca/app/src/device/browser';
import { registerRootComponent } from 'expo';
import { addStandIns } from './device/add-stand-ins';

registerRootComponent(createApp(addStandIns(createBrowserDevice())));
