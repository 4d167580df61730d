import { Activity, useState, type ReactElement } from 'react';

import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { useAnnouncement } from './useAnnouncement';

/**
 * A modal that renders while the app is idle, so that opening it only reveals it. Its effects run
 * only while it is shown, and its content starts afresh after each close.
 *
 * It covers its parent instead of opening a native modal, which could not be rendered in advance.
 * The parent must fill the window, and hide its other children from assistive technology.
 */
export function PrerenderedModalFrame({
  visible,
  onHidden,
  ...frameProps
}: Omit<ModalFrameProps, 'coverScreen'>): ReactElement {
  // Unlike `visible`, this stays true during the exit animation.
  const [isShown, setIsShown] = useState(false);
  const [closeCount, setCloseCount] = useState(0);
  if (visible && !isShown) setIsShown(true);
  useAnnouncement(isShown ? frameProps.label : null);

  function handleHidden(): void {
    setIsShown(false);
    setCloseCount((count) => count + 1);
    onHidden?.();
  }

  return (
    <Activity key={closeCount} mode={isShown ? 'visible' : 'hidden'}>
      <ModalFrame
        {...frameProps}
        coverScreen={false}
        // A hidden frame must count as open, or it would not render its content.
        visible={visible || !isShown}
        onHidden={handleHidden}
      />
    </Activity>
  );
}
