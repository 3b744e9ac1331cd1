import type { ComponentType } from 'react';
import type { CardFormProps } from './card-form/types';
import type { Documents } from './documents/types';
import type { Keyboard } from './keyboard/types';
import type { Media } from './media/types';
import type { Apple } from './apple/types';
import type { Notifications } from './notifications/types';
import type { PhotoPicker } from './photos/types';
import type { System } from './system/types';

/** Everything that differs between a phone and a browser. Only files under device/ import native modules. */
export interface Device extends System {
  CardForm: ComponentType<CardFormProps>;
  documents: Documents;
  /** Null on a phone: React Native reports no hardware keys outside a text field. */
  keyboard: Keyboard | null;
  media: Media;
  apple: Apple;
  notifications: Notifications;
  photos: PhotoPicker;
}
