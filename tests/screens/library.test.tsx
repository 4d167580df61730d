import { act, fireEvent, screen } from '@testing-library/react-native';

import { SOUNDS } from '@/data/soundCatalog';
import { DAY_MS, SECOND_MS } from '@/utils/time';

import { getButton, selectOption } from '../support/bedtimeSteps';
import { setLargeTextWindow } from '../support/largeText';
import { advanceApp, renderApp } from '../support/renderApp';
import { launchDevice, type TestDevice } from '../support/testDevice';

function renderLibrary(device?: TestDevice) {
  return renderApp({ device, initialUrl: '/library' });
}

function typeQuery(query: string) {
  return fireEvent.changeText(screen.getByLabelText('Search sounds'), query);
}

function getDraftSoundIds(device: TestDevice) {
  return device.playback.selection.layers.map(({ soundId }) => soundId);
}

describe('browsing', () => {
  test('pressing a row plays its sound and marks the row', async () => {
    const { device } = await renderLibrary();

    await fireEvent.press(getButton('Play Heavy Rain'));
    await advanceApp(device, SECOND_MS);

    expect(Object.keys(device.getVolumes())).toEqual(['heavy-rain']);
    expect(getButton('Play Heavy Rain')).toHaveTextContent(/Rain · Playing/);
  });

  test('a search lists only the matching sounds', async () => {
    await renderLibrary();

    await typeQuery(' FAN box ');

    expect(screen.getAllByRole('button', { name: /^Play / })).toEqual([getButton('Play Box Fan')]);
  });

  test('a button acts on the sound that a search put in its row', async () => {
    const { device } = await renderLibrary();
    await typeQuery('box fan');

    await fireEvent.press(getButton('Add Box Fan to mix'));

    expect(getDraftSoundIds(device)).toEqual(['steady-rain', 'box-fan']);
  });

  test('a search without a match offers all sounds', async () => {
    await renderLibrary();
    await typeQuery('trombone');
    expect(screen.getByText('No sounds match')).toBeOnTheScreen();

    await fireEvent.press(getButton('Show all sounds'));

    expect(getButton('Play Steady Rain')).toBeOnTheScreen();
  });

  test('a search without a match in one family offers to search all of them', async () => {
    await renderLibrary();
    await selectOption('Ocean');
    await typeQuery('box fan');

    await fireEvent.press(getButton('Search all sounds'));

    expect(getButton('Play Box Fan')).toBeOnTheScreen();
  });

  test('each space sound shows its attribution', async () => {
    const spaceSounds = SOUNDS.filter(({ family }) => family === 'space');
    await renderLibrary();

    await selectOption('Space');

    expect(spaceSounds).toHaveLength(3);
    for (const { attribution } of spaceSounds) {
      expect(screen.getByText(attribution!)).toBeOnTheScreen();
    }
  });

  test('a favorite is listed first', async () => {
    await renderLibrary();

    await fireEvent.press(getButton('Add Heavy Rain to favorites'));

    const [firstRow] = screen.getAllByRole('button', { name: /^Play / });
    expect(firstRow).toHaveAccessibleName('Play Heavy Rain');
  });
});

describe('preview', () => {
  async function startPreview() {
    const { device } = await renderLibrary();
    await fireEvent.press(getButton('Preview Heavy Rain'));
    await advanceApp(device, SECOND_MS);
    expect(Object.keys(device.getVolumes())).toEqual(['heavy-rain']);
    return device;
  }

  test('a preview marks its row for ten seconds', async () => {
    const device = await startPreview();

    await advanceApp(device, 8 * SECOND_MS);
    expect(screen.getByText('Rain · Previewing')).toBeOnTheScreen();

    await advanceApp(device, SECOND_MS);
    expect(screen.queryByText('Rain · Previewing')).not.toBeOnTheScreen();
  });

  test('its button stops a preview', async () => {
    const device = await startPreview();

    await fireEvent.press(getButton('Stop previewing Heavy Rain'));
    await advanceApp(device, SECOND_MS);

    expect(device.getVolumes()).toEqual({});
  });

  test('leaving the Library ends a preview', async () => {
    const device = await startPreview();

    await fireEvent.press(screen.getByRole('tab', { name: 'Log' }));
    await advanceApp(device, SECOND_MS);

    expect(device.getVolumes()).toEqual({});
  });
});

describe('Add to mix', () => {
  test('the row button adds a layer and confirms it', async () => {
    const { device } = await renderLibrary();

    await fireEvent.press(getButton('Add Heavy Rain to mix'));

    expect(getDraftSoundIds(device)).toEqual(['steady-rain', 'heavy-rain']);
    expect(screen.getByText('Heavy Rain added to the mix')).toBeOnTheScreen();
  });

  test('the long-press menu adds a layer', async () => {
    const { device } = await renderLibrary();
    await fireEvent(getButton('Play Heavy Rain'), 'longPress');
    await advanceApp(device, SECOND_MS);

    await fireEvent.press(getButton('Add to mix'));
    await advanceApp(device, SECOND_MS);

    expect(getDraftSoundIds(device)).toEqual(['steady-rain', 'heavy-rain']);
  });

  test('a sound that is already in the mix is refused with a message', async () => {
    await renderLibrary();

    await fireEvent.press(getButton('Steady Rain, in the mix'));

    expect(screen.getByText('Steady Rain is already in the mix')).toBeOnTheScreen();
  });

  test('a sixth layer is refused with a message', async () => {
    const device = await launchDevice();
    ['box-fan', 'heartbeat', 'womb', 'pink-noise'].forEach(device.playback.addLayer);
    await renderLibrary(device);

    await fireEvent.press(getButton('Add Heavy Rain to mix'));

    expect(screen.getByText(/^A mix holds up to 5 layers/)).toBeOnTheScreen();
  });

  test('adding to a playing session after the trial opens the paywall', async () => {
    const { device, getPathname } = await renderLibrary();
    await fireEvent.press(getButton('Play Steady Rain'));
    await act(async () => device.clock.move(8 * DAY_MS));

    await fireEvent.press(getButton('Add Heavy Rain to mix'));

    expect(getPathname()).toBe('/paywall');
  });
});

describe('at 200% text on a small phone', () => {
  async function renderLargeTextLibrary() {
    await renderLibrary();
    await setLargeTextWindow();
  }

  test('a search hides the filters to make room for its results', async () => {
    await renderLargeTextLibrary();

    await typeQuery('rain');

    expect(screen.queryByRole('radio', { name: 'All' })).not.toBeOnTheScreen();
  });

  test('an active filter stays visible during a search', async () => {
    await renderLargeTextLibrary();
    await selectOption('Wind');

    await typeQuery('rain');

    expect(screen.getByRole('radio', { name: 'Wind' })).toBeChecked();
  });
});
