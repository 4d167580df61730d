import type { AppPage } from '../support/appPage';
import type { ScreenState } from './screenState';

const STORM_FAN_VOLUMES = { 'steady-rain': 80, 'box-fan': 40, heartbeat: 15 };
const LONGEST_NAME = 'Thunderstorm over the old wooden cabin 2';

const openOptions = { path: '/mixer' };

function buildDraft(app: AppPage, volumesBySoundId: Record<string, number>) {
  return app.page.evaluate((volumes) => {
    const { addLayer, setLayerVolume } = devControls.stores.playbackStore.getState();
    for (const [soundId, volume] of Object.entries(volumes)) {
      addLayer(soundId);
      setLayerVolume(soundId, volume);
    }
  }, volumesBySoundId);
}

async function typeMixName(app: AppPage, name: string) {
  await app.getButton('Save mix').click();
  await app.page.getByRole('textbox', { name: 'Mix name' }).fill(name);
}

async function openMixMenu(app: AppPage) {
  await app.addSampleData();
  await app.getButton('Options for Night ferry').click();
}

export const MIXER_STATES: ScreenState[] = [
  {
    name: 'mixer-empty',
    openOptions,
    enter: (app) => app.getButton('Remove Steady Rain').click(),
  },
  {
    name: 'mixer-layers',
    isCapturedAtAllSizes: true,
    openOptions,
    async enter(app) {
      await app.addSampleData();
      await buildDraft(app, STORM_FAN_VOLUMES);
      await app.getButton('Play').click();
    },
  },
  {
    name: 'mixer-five-layers',
    openOptions,
    enter: (app) =>
      buildDraft(app, { ...STORM_FAN_VOLUMES, 'wind-in-the-pines': 55, 'brown-noise': 30 }),
  },
  {
    name: 'mixer-muted-layer',
    openOptions,
    async enter(app) {
      await app.getButton('Play Cabin storm').click();
      await app.getButton('Mute Cabin Wind').click();
    },
  },
  {
    name: 'mixer-save-dialog',
    isCapturedAtAllSizes: true,
    openOptions,
    async enter(app) {
      await buildDraft(app, STORM_FAN_VOLUMES);
      await typeMixName(app, 'Storm fan');
    },
  },
  {
    name: 'mixer-update-dialog',
    openOptions,
    async enter(app) {
      await app.addSampleData();
      await app.getButton('Play Night ferry').click();
      await app.getButton('Save mix').click();
    },
  },
  {
    name: 'mixer-name-taken',
    openOptions,
    async enter(app) {
      await app.addSampleData();
      await typeMixName(app, 'storm fan');
      await app.getButton('Save').click();
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'mixer-saved-list',
    isCapturedAtAllSizes: true,
    openOptions,
    async enter(app) {
      await app.addSampleData();
      await typeMixName(app, LONGEST_NAME);
      await app.getButton('Save').click();
      await app.getButton('Dismiss').click();
      await app.getButton(`Play ${LONGEST_NAME}`).click();
    },
  },
  { name: 'mixer-mix-menu', openOptions, enter: openMixMenu },
  {
    name: 'mixer-rename',
    openOptions,
    async enter(app) {
      await openMixMenu(app);
      await app.getButton('Rename').click();
      await app.page.getByRole('textbox', { name: 'Mix name' }).waitFor();
    },
  },
  {
    name: 'mixer-delete-confirmation',
    openOptions,
    async enter(app) {
      await openMixMenu(app);
      await app.getButton('Delete').click();
      await app.getButton('Cancel').waitFor();
    },
  },
  {
    name: 'mixer-load-failed',
    openOptions,
    enter: (app) =>
      app.page.evaluate(() => {
        devControls.stores.mixesStore.setState({ isLoaded: false });
      }),
  },
];
