export interface ModalControlProps {
  visible: boolean;
  /** Requests closing: the backdrop, Android's back button, a swipe or a Close control. */
  onClose: () => void;
  /** Called after the exit animation. iOS cannot present a second dialog before that. */
  onHidden?: () => void;
}
