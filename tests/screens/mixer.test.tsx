import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/utils/time';

import { getButton, pressAndSettle } from '../support/bedtimeSteps';
import { advanceApp, relaunchApp, renderApp } from '../support/renderApp';
import { launchDevice, type TestDevice } from '../support/testDevice';

const FADER_STEP = 5;
const EMPTY_LIST_TEXT = 'No saved mixes yet — add a sound to start';

async function renderMixer(device?: TestDevice) {
  return (await renderApp({ device, initialUrl: '/mixer' })).device;
}

/** Plays Steady Rain and the added sounds as an unsaved mix. */
async function renderDraft(...addedSoundIds: string[]) {
  const device = await launchDevice();
  addedSoundIds.forEach(device.playback.addLayer);
  device.playback.play();
  await device.advance(SECOND_MS);
  return renderMixer(device);
}

async function launchWithSavedMix(name: string, soundIds = ['steady-rain', 'box-fan']) {
  const device = await launchDevice();
  const layers = soundIds.map((soundId, order) => ({ soundId, volume: 60, muted: false, order }));
  await device.mixes.saveMix({ name, layers });
  return device;
}

function getFader(soundName: string) {
  return screen.getByRole('adjustable', { name: `${soundName} volume` });
}

function getNameField() {
  return screen.getByLabelText('Mix name');
}

function getMixNames(device: TestDevice) {
  return device.mixes.mixes.map(({ name }) => name);
}

function performAction(element: ReturnType<typeof getButton>, actionName: string) {
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function lowerFader(soundName: string, volume: number) {
  const fader = getFader(soundName);
  for (let value = fader.props['aria-valuenow']; value > volume; value -= FADER_STEP) {
    await performAction(fader, 'decrement');
  }
}

async function addLayer(device: TestDevice, soundName: string) {
  await pressAndSettle(device, 'Add layer');
  await fireEvent.changeText(screen.getByLabelText('Search sounds'), soundName);
  await pressAndSettle(device, `Add ${soundName} to mix`);
}

async function submitName(device: TestDevice, name: string) {
  await fireEvent.changeText(getNameField(), name);
  await pressAndSettle(device, 'Save');
}

async function saveDraft(device: TestDevice, name: string) {
  await pressAndSettle(device, 'Save mix');
  await submitName(device, name);
}

async function selectMixOption(device: TestDevice, mixName: string, option: string) {
  await pressAndSettle(device, `Options for ${mixName}`);
  await pressAndSettle(device, option);
  await advanceApp(device, SECOND_MS);
}

test('acceptance check 2: a saved mix is listed and replays identically after a relaunch', async () => {
  const device = await renderMixer();
  await pressAndSettle(device, 'Play');
  await addLayer(device, 'Box Fan');
  await lowerFader('Box Fan', 40);
  await addLayer(device, 'Heartbeat');
  await lowerFader('Heartbeat', 15);
  await saveDraft(device, 'Storm fan');
  const expectedVolumes = device.getVolumes();
  expect(Object.keys(expectedVolumes)).toEqual(['steady-rain', 'box-fan', 'heartbeat']);

  await relaunchApp(device, { initialUrl: '/mixer' });
  await pressAndSettle(device, 'Play Storm fan');

  expect(device.getVolumes()).toEqual(expectedVolumes);
  expect(getFader('Box Fan')).toHaveAccessibilityValue({ now: 40 });
  expect(getFader('Heartbeat')).toHaveAccessibilityValue({ now: 15 });
});

test('acceptance check 3: a name that differs only in case is refused as taken', async () => {
  const device = await renderMixer(await launchWithSavedMix('Storm fan'));

  await saveDraft(device, 'storm fan');

  expect(screen.getByRole('alert')).toHaveTextContent('That name is taken. Choose another.');
  expect(getMixNames(device)).toEqual(['Storm fan']);
});

test('acceptance check 4: "Add layer" is disabled at five layers', async () => {
  const device = await renderDraft('box-fan', 'heartbeat', 'pink-noise');

  await addLayer(device, 'Heavy Rain');

  expect(getButton('Add layer')).toBeDisabled();
  expect(screen.getByText('This mix is full. Remove a layer to add another.')).toBeOnTheScreen();
});

test('a tablet shows the layers of a mix that is played from the other pane', async () => {
  const { device } = await renderApp({ initialUrl: '/mixer', window: 'tablet' });

  await pressAndSettle(device, 'Play Cabin storm');

  expect(getFader('Cabin Wind')).toHaveAccessibilityValue({ now: 45 });
});

describe('layers', () => {
  test('a fader changes only the volume of its own player', async () => {
    const device = await renderDraft('box-fan');
    const volumes = device.getVolumes();

    await lowerFader('Box Fan', 25);

    expect(device.getVolumes()).toEqual({ ...volumes, 'box-fan': volumes['box-fan'] / 2 });
  });

  test('a fader restarts no player', async () => {
    const device = await renderDraft('box-fan');
    const players = [...device.nativeAudio.createdPlayers];
    const spies = players.flatMap((player) => [
      jest.spyOn(player, 'play'),
      jest.spyOn(player, 'pause'),
    ]);

    await lowerFader('Box Fan', 25);

    expect(device.nativeAudio.createdPlayers).toHaveLength(players.length);
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('a fader renders no other row', async () => {
    await renderDraft('box-fan');
    // Each render of a row gives its fader a new handler.
    const getHandler = (soundName: string) => getFader(soundName).props.onAccessibilityAction;
    const [rainHandler, fanHandler] = ['Steady Rain', 'Box Fan'].map(getHandler);

    await lowerFader('Box Fan', 45);

    expect(getHandler('Box Fan')).not.toBe(fanHandler);
    expect(getHandler('Steady Rain')).toBe(rainHandler);
  });

  test('muting silences a layer and keeps its fader position', async () => {
    const device = await renderDraft('box-fan');

    await pressAndSettle(device, 'Mute Box Fan');

    expect(device.getVolumes()['box-fan']).toBe(0);
    expect(getFader('Box Fan')).toHaveAccessibilityValue({ now: 50 });
  });

  test('an accessibility action reorders the layers', async () => {
    await renderDraft('box-fan');

    await performAction(getButton('Reorder Box Fan'), 'moveUp');

    const [firstFader] = screen.getAllByRole('adjustable');
    expect(firstFader).toHaveAccessibleName('Box Fan volume');
  });

  test('removing the last layer stops the sound and leaves nothing to save', async () => {
    const device = await renderDraft();

    await pressAndSettle(device, 'Remove Steady Rain');

    expect(device.getVolumes()).toEqual({});
    expect(getButton('Save mix')).toBeDisabled();
  });
});

describe('picker', () => {
  test('closing the picker ends its preview', async () => {
    const device = await renderMixer();
    await pressAndSettle(device, 'Add layer');
    await pressAndSettle(device, 'Preview Heavy Rain');
    expect(Object.keys(device.getVolumes())).toEqual(['heavy-rain']);

    await pressAndSettle(device, 'Close');

    expect(device.getVolumes()).toEqual({});
  });

  test('a sound that is already in the mix is refused inside the picker', async () => {
    const device = await renderMixer();
    await pressAndSettle(device, 'Add layer');

    await pressAndSettle(device, 'Steady Rain');

    expect(screen.getByRole('alert')).toHaveTextContent('Steady Rain is already in the mix');
  });

  test('the picker closes when a preview opens the paywall', async () => {
    const device = await renderMixer();
    await pressAndSettle(device, 'Add layer');
    await act(async () => device.clock.move(8 * DAY_MS));

    const title = screen.getByText('Add a layer');

    await pressAndSettle(device, 'Preview Heavy Rain');

    expect(title).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test.each([
    ['a blank', '   ', 'Give your mix a name.'],
    ['an over-long', 'x'.repeat(41), 'Shorten the name to 40 characters or fewer.'],
  ])('%s name is refused and stays in the field', async (_kind, name, expectedError) => {
    const device = await renderMixer();

    await saveDraft(device, name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getNameField().props.value).toBe(name);
  });

  test('a storage failure is shown, and the name stays in the field', async () => {
    const device = await renderMixer();
    device.storage.areWritesFailing = true;

    await saveDraft(device, 'Storm fan');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The mix couldn’t be saved/);
    expect(getNameField()).toHaveDisplayValue('Storm fan');
  });

  test('Update replaces the layers of the mix that was just saved', async () => {
    const device = await renderDraft('box-fan');
    await saveDraft(device, 'Storm fan');
    await lowerFader('Box Fan', 45);

    await pressAndSettle(device, 'Save mix');
    await pressAndSettle(device, 'Update');

    expect(device.mixes.mixes).toMatchObject([
      { name: 'Storm fan', layers: [{ volume: 100 }, { volume: 45 }] },
    ]);
  });

  test('Save as new keeps the loaded mix', async () => {
    const device = await renderMixer(await launchWithSavedMix('Storm fan'));
    await pressAndSettle(device, 'Play Storm fan');
    await pressAndSettle(device, 'Save mix');

    await fireEvent.press(screen.getByRole('radio', { name: 'Save as new' }));
    await submitName(device, 'Calm fan');

    expect(getMixNames(device)).toEqual(['Calm fan', 'Storm fan']);
  });

  test('a starter mix can only be saved as new', async () => {
    const device = await renderMixer();
    await pressAndSettle(device, 'Play Cabin storm');

    await pressAndSettle(device, 'Save mix');

    expect(screen.getByText(/leaves “Cabin storm” as it is/)).toBeOnTheScreen();
    expect(screen.queryByText('Update')).not.toBeOnTheScreen();
  });
});

describe('saved mixes', () => {
  test('renaming the playing mix renames its card and the selection', async () => {
    const device = await renderMixer(await launchWithSavedMix('Storm fan'));
    await pressAndSettle(device, 'Play Storm fan');

    await selectMixOption(device, 'Storm fan', 'Rename');
    await submitName(device, 'Calm fan');

    expect(getButton('Pause Calm fan')).toBeOnTheScreen();
    expect(device.playback.selection.name).toBe('Calm fan');
  });

  test('a mix is deleted only after confirmation', async () => {
    const device = await renderMixer(await launchWithSavedMix('Storm fan'));
    await selectMixOption(device, 'Storm fan', 'Delete');
    expect(getMixNames(device)).toEqual(['Storm fan']);

    await pressAndSettle(device, 'Delete');

    expect(screen.getByText(EMPTY_LIST_TEXT)).toBeOnTheScreen();
  });

  test('a mix whose first sound no longer exists plays the rest', async () => {
    const device = await renderMixer(await launchWithSavedMix('Old', ['removed', 'box-fan']));

    await pressAndSettle(device, 'Play Old');

    expect(Object.keys(device.getVolumes())).toEqual(['box-fan']);
  });

  test('mixes that could not be read appear after a retry', async () => {
    const device = await launchWithSavedMix('Storm fan');
    device.forceQuit();
    device.storage.areReadsFailing = true;
    await renderMixer(await device.launch());
    expect(screen.queryByText(EMPTY_LIST_TEXT)).not.toBeOnTheScreen();
    device.storage.areReadsFailing = false;

    await pressAndSettle(device, 'Try again');

    expect(getButton('Play Storm fan')).toBeOnTheScreen();
  });

  test.each(['🌧️ "Ann’s" <b>&amp;</b> $& $1', '{{name}} {{count}} $t(common.save)'])(
    'the name %s appears exactly as typed',
    async (name) => {
      const device = await renderMixer();

      await saveDraft(device, name);
      expect(screen.getByText(`Saved “${name}”`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Play ${name}`)).toHaveTextContent(name, { exact: false });

      await pressAndSettle(device, 'Save mix');
      expect(screen.getByText(`Replaces “${name}” with the current layers.`)).toBeOnTheScreen();
      await pressAndSettle(device, 'Cancel');

      await selectMixOption(device, name, 'Delete');
      expect(screen.getByRole('heading', { name: `Delete “${name}”?` })).toBeOnTheScreen();
    },
  );
});
