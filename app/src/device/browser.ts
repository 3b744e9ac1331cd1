import './browser.css';
import { BrowserCardForm } from './card-form/browser';
import type { Device } from './device';
import { browserDocuments } from './documents/browser';
import { browserKeyboard } from './keyboard/browser';
import { browserMedia } from './media/browser';
import { browserApple } from './apple/browser';
import { browserNotifications } from './notifications/browser';
import { browserPhotoPicker } from './photos/browser';
import { browserSystem } from './system/browser';

export function createBrowserDevice(): Device {
  return {
    ...browserSystem,
    CardForm: BrowserCardForm,
    documents: browserDocuments,
    keyboard: browserKeyboard,
    media: browserMedia,
    apple: browserApple,
    notifications: browserNotifications,
    photos: browserPhotoPicker,
  };
}
