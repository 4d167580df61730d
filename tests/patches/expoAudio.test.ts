import { readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';

// Jest cannot run Kotlin or Swift, so these tests check that the installed sources have the patch.
const ANDROID_DIRECTORY = 'android/src/main/java/expo/modules/audio';

function readSource(file: string): string {
  return readFileSync(path.join(__dirname, '../../node_modules/expo-audio', file), 'utf8');
}

test('expo-audio is built from source, because its binaries lack the patch', () => {
  expect(packageJson.expo.autolinking.buildFromSource).toContain('expo-audio');
});

test('AudioStatus declares isInterrupted', () => {
  expect(readSource('build/Audio.types.d.ts')).toContain('isInterrupted?: boolean;');
});

describe('Android', () => {
  const moduleSource = readSource(`${ANDROID_DIRECTORY}/AudioModule.kt`);

  test('the status reports lost audio focus', () => {
    expect(readSource(`${ANDROID_DIRECTORY}/AudioPlayer.kt`)).toContain(
      '"isInterrupted" to isInterrupted()',
    );
    expect(moduleSource).toContain('player.isInterrupted = { isFocusLost }');
  });

  test.each(['LOSS', 'LOSS_TRANSIENT', 'LOSS_TRANSIENT_CAN_DUCK'])(
    'AUDIOFOCUS_%s sets the flag before it pauses a player',
    (focusChange) => {
      const branch = moduleSource.slice(moduleSource.indexOf(`AUDIOFOCUS_${focusChange} -> {`));
      expect(branch.slice(0, branch.indexOf('playable.pause()'))).toContain('isFocusLost = true');
    },
  );

  test('regained focus clears the flag', () => {
    expect(moduleSource).toMatch(/AUDIOFOCUS_GAIN -> \{\s+isFocusLost = false/);
  });

  test('headphones removed during a call cancel the resume', () => {
    expect(readSource(`${ANDROID_DIRECTORY}/BaseAudioPlayer.kt`)).toMatch(
      /AUDIO_BECOMING_NOISY\) \{\s+isPaused = false/,
    );
  });

  test('regained focus emits a status', () => {
    expect(moduleSource).toContain('players.values.forEach { it.sendStatusUpdate() }');
  });

  test('a focus request sets the flag from its result', () => {
    expect(moduleSource).toContain(
      'isFocusLost = result != AudioManager.AUDIOFOCUS_REQUEST_GRANTED',
    );
  });
});

describe('iOS', () => {
  const moduleSource = readSource('ios/AudioModule.swift');
  const playerSource = readSource('ios/AudioPlayer.swift');

  test('the status reports an interruption', () => {
    expect(playerSource).toContain('"isInterrupted": isInterrupted');
  });

  test('an interruption sets the flag before it pauses a player', () => {
    expect(moduleSource).toMatch(
      /\$0\.isInterrupted = isInterrupted \}\s+handleInterruptionBegan\(\)/,
    );
  });

  test('every status during a media services reset is marked', () => {
    expect(playerSource).toContain('"mediaServicesDidReset": isResetting');
    expect(playerSource).toMatch(/isResetting = true\s+replacePlayer/);
  });

  test('a lost route is not an interruption', () => {
    expect(moduleSource).toContain('let isInterrupted = !isRouteDisconnection(userInfo)');
  });

  test('a lost route leaves the audio session active', () => {
    expect(moduleSource).toContain('setPrefersInterruptionOnRouteDisconnect(false)');
  });

  test('a player that the system stopped before the notification resumes', () => {
    expect(moduleSource).toMatch(/isPlayRequested == true \{\s+interruptedPlayers\.insert/);
  });

  test('headphones removed during a call cancel the resume', () => {
    expect(moduleSource).toMatch(/case \.oldDeviceUnavailable:[^}]+interruptedPlayers\.removeAll/);
  });

  test('a pause is reported after a delay', () => {
    expect(playerSource).toMatch(/if self\.isPaused \{[^}]+asyncAfter/);
  });

  test('the end of an interruption clears the flag and emits a status', () => {
    expect(moduleSource).toMatch(/player\.isInterrupted = false\s+player\.updateStatus/);
  });
});
