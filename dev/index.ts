import { createApp } from '@lca/app/src/create-app';
import { createPhoneDevice } from '@lca/app/src/device/phone';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(createPhoneDevice()));
