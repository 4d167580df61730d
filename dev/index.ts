import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { registerApp } from '@/bootstrap/registerApp';
import { systemAppState } from '@/services/appState/systemAppState';
import { createSystemClock } from '@/services/clock/systemClock';

import { createFakeAlarmScheduler, createFakeWakeNotice } from './alarm.fake';
import { createFakeBilling } from './billing.fake';
import { createMovableClock } from './clock.fake';
import { DevPanel } from './DevPanel';
import { createFakeDisplay } from './display.fake';
import { createFakeSecureStorage } from './secureStorage.fake';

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

// As on a phone, where this is the default, inactive tabs leave the view hierarchy.
enableScreens();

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
