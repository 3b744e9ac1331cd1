import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';
import { createPhoneDevice } from './src/device/phone';

registerRootComponent(createApp(createPhoneDevice()));
