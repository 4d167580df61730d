import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/theme';

import type { SceneId } from './sceneId';

interface Entry {
  key: number;
  sceneId: SceneId;
}

interface FadeInViewProps {
  entry: Entry;
  onFadeEnd: (key: number) => void;
  children: ReactNode;
}

function FadeInView({ entry, onFadeEnd, children }: FadeInViewProps): ReactElement {
  const { key, sceneId } = entry;
  const isInitial = key === 0;
  const opacity = useSharedValue(isInitial ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isInitial) {
      return;
    }
    opacity.set(
      withTiming(1, { duration: motion.crossFadeMs }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onFadeEnd, key);
        }
      }),
    );
  }, [isInitial, key, onFadeEnd, opacity]);

  return (
    <Animated.View
      testID={`scene-${sceneId}`}
      // Without it, Android applies the opacity to each layer and they show through one another.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface CrossFadeProps {
  sceneId: SceneId;
  renderScene: (sceneId: SceneId) => ReactNode;
}

/** Fades each new scene in above the previous ones, which unmount once it is opaque. */
export function CrossFade({ sceneId, renderScene }: CrossFadeProps): ReactElement {
  const [entries, setEntries] = useState<Entry[]>([{ key: 0, sceneId }]);

  const topEntry = entries.at(-1);
  if (topEntry && topEntry.sceneId !== sceneId) {
    setEntries([...entries, { key: topEntry.key + 1, sceneId }]);
  }

  const removeEntriesBelow = useCallback((key: number) => {
    setEntries((currentEntries) => currentEntries.filter((entry) => entry.key >= key));
  }, []);

  return (
    <>
      {entries.map((entry) => (
        <FadeInView key={entry.key} entry={entry} onFadeEnd={removeEntriesBelow}>
          {renderScene(entry.sceneId)}
        </FadeInView>
      ))}
    </>
  );
}
