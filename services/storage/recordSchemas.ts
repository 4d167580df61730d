import * as v from 'valibot';

import type { Entitlement } from '@/domain/entitlement';
import { MAX_LAYER_COUNT, type SavedMix } from '@/domain/mix';
import type { Preferences } from '@/domain/preferences';
import { END_REASONS } from '@/domain/session/session';
import type { Heartbeat, LogEntry } from '@/domain/sessionLog';
import { FADE_LENGTHS_MIN, MAX_TIMER_MIN, TIMER_STEP_MIN } from '@/domain/timer';
import { WAKE_STYLES } from '@/domain/wake';

type Schema<Value> = v.GenericSchema<unknown, Value>;

const MAX_DATE_MS = 8.64e15;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const levelSchema = v.pipe(countSchema, v.maxValue(100));
/** Not an integer, because StoreKit's dates have fractions of a millisecond. */
const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DATE_MS));

const layersSchema = v.pipe(
  v.array(
    v.object({ soundId: v.string(), volume: levelSchema, muted: v.boolean(), order: countSchema }),
  ),
  v.minLength(1),
  v.maxLength(MAX_LAYER_COUNT),
  v.check((layers) => new Set(layers.map((layer) => layer.soundId)).size === layers.length),
);

const selectionSchema = v.object({
  kind: v.picklist(['sound', 'mix']),
  refId: v.nullable(v.string()),
  name: v.nullable(v.string()),
  layers: layersSchema,
});

const timerSchema = v.variant('mode', [
  v.object({ mode: v.literal('allNight'), fadeMin: v.picklist(FADE_LENGTHS_MIN) }),
  v.object({
    mode: v.literal('duration'),
    minutes: v.pipe(
      v.number(),
      v.multipleOf(TIMER_STEP_MIN),
      v.minValue(TIMER_STEP_MIN),
      v.maxValue(MAX_TIMER_MIN),
    ),
    fadeMin: v.picklist(FADE_LENGTHS_MIN),
  }),
]);

export const savedMixSchema: Schema<SavedMix> = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  layers: layersSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const logEntrySchema: Schema<LogEntry> = v.object({
  id: v.string(),
  selections: v.pipe(v.array(selectionSchema), v.nonEmpty()),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  playedSec: countSchema,
  endReason: v.nullable(v.picklist(END_REASONS)),
});

export const heartbeatSchema: Schema<Heartbeat> = v.object({
  sessionId: v.string(),
  at: timestampSchema,
  playedSec: countSchema,
});

export const entitlementSchema: Schema<Entitlement> = v.object({
  status: v.picklist(['trial', 'active', 'expired']),
  trialEndsAt: timestampSchema,
  productId: v.nullable(v.string()),
  periodEndsAt: v.nullable(timestampSchema),
  lastCheckedAt: v.nullable(timestampSchema),
});

export const preferenceSchemas: { [Name in keyof Preferences]: Schema<Preferences[Name]> } = {
  masterLevel: levelSchema,
  defaultTimer: timerSchema,
  defaultWakeStyle: v.picklist(WAKE_STYLES),
  keepsNightScreenAwake: v.boolean(),
  favoriteSoundIds: v.array(v.string()),
  lastSelection: v.nullable(v.object({ selection: selectionSchema, isEstablished: v.boolean() })),
  wake: v.object({
    enabled: v.boolean(),
    time: v.pipe(v.string(), v.isoTime()),
    style: v.picklist(WAKE_STYLES),
    backstopEnabled: v.boolean(),
  }),
  dismissedWakeWallTime: v.nullable(timestampSchema),
  backstop: v.nullable(
    v.object({
      alarmId: v.string(),
      occurrence: v.object({
        wakeAt: timestampSchema,
        wallTime: timestampSchema,
        timeZone: v.string(),
      }),
    }),
  ),
  installFirstOpenAt: v.nullable(timestampSchema),
};
