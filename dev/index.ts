import { createApp } from '@lca/app/src/create-app';
import { createPhoneDevice } from '@lca/app/src/device/phone';
import { registerRootComponent } from 'expo';
import { addStandIns } from './device/add-stand-ins';

registerRootComponent(createApp(addStandIns(createPhoneDevice())));
