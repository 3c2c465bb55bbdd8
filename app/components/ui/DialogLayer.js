import { Modal } from 'react-native';

/** Covers the app and holds the focus. Escape and Android's Back call `onClose`. */
export const DialogLayer = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
