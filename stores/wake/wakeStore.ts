import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WakePlan } from '@/domain/session/sessionReducer';
import {
  computeWindowStart,
  findPendingOccurrence,
  isDismissedByStop,
  moveOccurrence,
  type WakeOccurrence,
  type WakeSetting,
} from '@/domain/wake';
import { i18n } from '@/i18n';
import type { AlarmScheduler } from '@/services/alarm/alarmScheduler';
import type { WakeNotice } from '@/services/alarm/wakeNotice';
import type { ZonedClock } from '@/services/clock/clock';

import type { MessageStore } from '../messageStore';
import type { PreferencesStore } from '../preferencesStore';
import { createWakeAlarms, type BackstopError } from './wakeAlarms';

export interface WakeState {
  isBackstopSupported: boolean;
  /** The wake of the open session. The playback store follows it. */
  sessionPlan: WakePlan | null;
  /** May prompt. Resolves to whether the backstop toggle can stay on. */
  requestBackstopPermission(): Promise<boolean>;
  /** Also re-arms a skipped wake. A backstop error turns the backstop off, with a message. */
  saveWake(setting: WakeSetting): Promise<void>;
  /** Checks the time zone and the alarm permission. Call it on launch and on foreground. */
  refresh(): Promise<void>;
  checkTimeZone(): void;
  handleSessionStart(): WakePlan | null;
  /** Only the user's Stop dismisses the wake and cancels the backstop. */
  handleSessionEnd(isStoppedByUser: boolean): void;
}

export type WakeStore = StoreApi<WakeState>;

interface WakeDependencies {
  alarmScheduler: AlarmScheduler;
  clock: ZonedClock;
  messageStore: MessageStore;
  preferencesStore: PreferencesStore;
  wakeNotice: WakeNotice;
}

export function createWakeStore(dependencies: WakeDependencies): WakeStore {
  const { alarmScheduler, clock, messageStore, preferencesStore, wakeNotice } = dependencies;
  const alarms = createWakeAlarms(alarmScheduler, wakeNotice, preferencesStore);
  let isSessionOpen = false;

  return createStore<WakeState>((set, get) => {
    function createPlan(): WakePlan | null {
      const preferences = preferencesStore.getState();
      const occurrence = findPendingOccurrence(preferences, clock.getTimeZone(), clock.now());
      return occurrence && { occurrence, style: preferences.wake.style };
    }

    function isBackstopEnabled(): boolean {
      return preferencesStore.getState().wake.backstopEnabled && alarmScheduler.isSupported();
    }

    function handleBackstopError(error: BackstopError | null): void {
      if (!error) return;
      messageStore.getState().showError(i18n.t(`messages.backstop.${error}`));
      const { wake, update } = preferencesStore.getState();
      if (error !== 'cancellingFailed') update({ wake: { ...wake, backstopEnabled: false } });
    }

    function syncNotice(): Promise<void> {
      const wakeAt = get().sessionPlan?.occurrence.wakeAt ?? null;
      return wakeAt !== null && wakeAt <= clock.now()
        ? Promise.resolve()
        : alarms.syncNotice(wakeAt);
    }

    /** Arms the backstop for `occurrence` if it is enabled, and otherwise cancels it. */
    async function syncAlarms(occurrence: WakeOccurrence | undefined): Promise<void> {
      const shouldArm = occurrence && isBackstopEnabled();
      handleBackstopError(
        await (shouldArm ? alarms.armBackstop(occurrence) : alarms.cancelBackstop()),
      );
      await syncNotice();
    }

    /**
     * Repeats the last arming or cancelling, which checks the permission, applies a new time zone,
     * and completes a change that a kill cut short. A backstop whose time has passed may be ringing.
     */
    async function refreshAlarms(): Promise<void> {
      const { backstop, isLoaded, update, wake } = preferencesStore.getState();
      if (!isLoaded) return syncNotice();
      if (!wake.enabled || !isBackstopEnabled()) return syncAlarms(undefined);

      const { sessionPlan } = get();
      const wakeAt = (sessionPlan ?? backstop)?.occurrence.wakeAt ?? 0;
      if (wakeAt > clock.now()) return syncAlarms((sessionPlan ?? createPlan())?.occurrence);

      if (backstop) update({ backstop: null });
      if (await alarmScheduler.hasPermission().catch(() => false)) return syncNotice();

      handleBackstopError('permissionDenied');
      return syncAlarms(undefined);
    }

    return {
      isBackstopSupported: alarmScheduler.isSupported(),
      sessionPlan: null,

      requestBackstopPermission: () => alarmScheduler.requestPermission().catch(() => false),

      async saveWake(setting) {
        preferencesStore.getState().update({ wake: setting, dismissedWakeWallTime: null });
        const plan = createPlan();
        if (isSessionOpen) set({ sessionPlan: plan });
        await syncAlarms(plan?.occurrence);
        if (!setting.enabled) return;
        // The system prompt can stay open for any length of time, so it comes last.
        await wakeNotice.requestPermission().then(syncNotice, console.warn);
      },

      async refresh() {
        set({ isBackstopSupported: alarmScheduler.isSupported() });
        // The session may have started while the wake setting could not be read.
        if (isSessionOpen && !get().sessionPlan) set({ sessionPlan: createPlan() });
        get().checkTimeZone();
        await refreshAlarms();
      },

      checkTimeZone() {
        const plan = get().sessionPlan;
        const now = clock.now();
        // A wake that has begun to sound is not moved.
        if (!plan || computeWindowStart(plan.occurrence.wakeAt, now) === now) return;
        const occurrence = moveOccurrence(plan.occurrence, clock.getTimeZone(), now);
        if (occurrence === plan.occurrence) return;
        set({ sessionPlan: { ...plan, occurrence } });
        void syncAlarms(occurrence);
      },

      handleSessionStart() {
        const plan = createPlan();
        isSessionOpen = true;
        set({ sessionPlan: plan });
        if (plan) void syncAlarms(plan.occurrence);
        else if (preferencesStore.getState().wake.enabled) {
          messageStore.getState().showInfo(i18n.t('messages.wakeSkipped'));
        }
        return plan;
      },

      handleSessionEnd(isStoppedByUser) {
        const occurrence = get().sessionPlan?.occurrence;
        isSessionOpen = false;
        set({ sessionPlan: null });
        if (!occurrence || !isStoppedByUser) return void syncNotice();

        if (isDismissedByStop(occurrence, clock.now())) {
          preferencesStore.getState().update({ dismissedWakeWallTime: occurrence.wallTime });
        }
        void syncAlarms(undefined);
      },
    };
  });
}
