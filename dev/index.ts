import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createElement } from 'react';

import { registerApp } from '@/bootstrap/registerApp';
import { systemAppState } from '@/services/appState/systemAppState';
import { createSystemClock } from '@/services/clock/systemClock';

import { createFakeAlarmScheduler } from './alarm.fake';
import { createFakeBilling } from './billing.fake';
import { createMovableClock } from './clock.fake';
import { DevPanel } from './DevPanel';
import { createFakeDisplay } from './display.fake';
import { createFakeSecureStorage } from './secureStorage.fake';
import { createFakeWakeNotice } from './wakeNotice.fake';

const {
  alarmMode = 'accept',
  billingMode = 'trial',
  clockOffsetMs = 0,
} = globalThis.devLaunchOptions ?? {};
const clock = createMovableClock(createSystemClock());
const controls = {
  clock,
  alarmScheduler: createFakeAlarmScheduler(),
  billing: createFakeBilling(clock),
};
clock.move(clockOffsetMs);
controls.alarmScheduler.setMode(alarmMode);
controls.billing.setMode(billingMode);

registerApp(
  {
    ...controls,
    appState: systemAppState,
    display: createFakeDisplay(),
    nativeAudio: { createAudioPlayer, setAudioModeAsync },
    secureStorage: createFakeSecureStorage(AsyncStorage),
    storage: AsyncStorage,
    wakeNotice: createFakeWakeNotice(),
  },
  createElement(DevPanel, { controls }),
);
