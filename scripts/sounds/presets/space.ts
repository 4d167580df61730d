import { renderMartianWind } from '../generators/martianWind';
import { renderRadioEmission } from '../generators/radioEmission';
import { renderSolarOscillation } from '../generators/solarOscillation';
import type { SoundPreset } from './preset';

export const SPACE_PRESETS: SoundPreset[] = [
  {
    id: 'solar-hum',
    name: 'Hum of the Sun',
    icon: 'white-balance-sunny',
    durationSec: 67,
    hasEvents: false,
    attribution: "Modelled on SOHO's recording of the Sun",
    recordingCredit: 'Recorded by SOHO. ESA/NASA, A. Kosovichev, Stanford University',
    render: (context) =>
      renderSolarOscillation(context, {
        // The upper modes are louder than in the recording, so that a phone speaker plays them.
        multiplets: [
          { frequencyHz: 143, splittingHz: 0.62, levelDb: 0 },
          { frequencyHz: 258, splittingHz: 0.47, levelDb: -9 },
          { frequencyHz: 286, splittingHz: 0.8, levelDb: -17 },
          { frequencyHz: 429, splittingHz: 0.35, levelDb: -17 },
        ],
        granulation: [
          [40, 0],
          [150, 0],
          [500, -10],
          [3000, -40],
        ],
        granulationDb: -19,
      }),
  },
  {
    id: 'mars-wind',
    name: 'Wind on Mars',
    icon: 'rocket-launch',
    durationSec: 79,
    hasEvents: true,
    attribution: "Modelled on Perseverance's recording of Mars",
    recordingCredit: 'Recorded by Perseverance. NASA/JPL-Caltech/LANL/CNES/CNRS/ISAE-Supaero',
    render: (context) =>
      renderMartianWind(context, {
        spectrum: [
          [25, -18],
          [65, -5],
          [130, 0],
          [270, 0],
          [400, -2],
          [540, -9],
          [760, -36],
        ],
        cutoffHz: 520,
        gustDepthDb: 7,
      }),
  },
  {
    id: 'saturn-radio',
    name: 'Saturn Radio',
    icon: 'orbit',
    durationSec: 89,
    hasEvents: true,
    attribution: "Modelled on Cassini's recording of Saturn",
    recordingCredit: 'Recorded by Cassini. NASA/JPL/University of Iowa, CC BY',
    render: (context) =>
      renderRadioEmission(context, {
        arcCount: 42,
        minHz: 520,
        maxHz: 1900,
        background: [
          [40, 0],
          [300, 0],
          [700, -6],
          [2200, -10],
          [3000, -30],
        ],
        backgroundDb: -8,
      }),
  },
];
