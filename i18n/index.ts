import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import common from '@/locales/en/common.json';
import legal from '@/locales/en/legal.json';
import library from '@/locales/en/library.json';
import log from '@/locales/en/log.json';
import messages from '@/locales/en/messages.json';
import mixer from '@/locales/en/mixer.json';
import night from '@/locales/en/night.json';
import notifications from '@/locales/en/notifications.json';
import player from '@/locales/en/player.json';
import settings from '@/locales/en/settings.json';
import subscription from '@/locales/en/subscription.json';
import timer from '@/locales/en/timer.json';
import wake from '@/locales/en/wake.json';

const translation = {
  common,
  legal,
  library,
  log,
  messages,
  mixer,
  night,
  notifications,
  player,
  settings,
  subscription,
  timer,
  wake,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation } },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt users' mix names.
  interpolation: { escapeValue: false },
});
