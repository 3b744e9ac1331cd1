import { PhoneCardForm } from './card-form/phone';
import type { Device } from './device';
import { phoneDocuments } from './documents/phone';
import { createPhoneMedia } from './media/phone';
import { phoneApple } from './apple/phone';
import { phoneNotifications } from './notifications/phone';
import { phonePhotoPicker } from './photos/phone';
import { createPhoneSystem } from './system/phone';

export function createPhoneDevice(): Device {
  return {
    ...createPhoneSystem(),
    CardForm: PhoneCardForm,
    documents: phoneDocuments,
    keyboard: null,
    media: createPhoneMedia(),
    apple: phoneApple,
    notifications: phoneNotifications,
    photos: phonePhotoPicker,
  };
}
