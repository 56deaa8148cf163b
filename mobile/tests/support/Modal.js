const { createContext, createElement, useContext, useId, useLayoutEffect, useState } = require('react');
const { Platform } = require('react-native');

/** The view controllers that present something, each from when it is asked until the dismissal has ended. */
const presenting = new Set();
const Controller = createContext('root');

/**
 * Follows RCTModalHostViewComponentView: a modal asks its controller once, as it mounts, and UIKit ignores that while
 * the controller presents another. It then never shows and sends no event. Android's dialogs always show.
 */
function Modal({ children, onShow, ...props }) {
  const presenter = useContext(Controller);
  const own = useId();
  const [isPresented, setPresented] = useState(false);
  useLayoutEffect(() => {
    if (Platform.OS === 'ios' && presenting.has(presenter)) return;
    presenting.add(presenter);
    setPresented(true);
    return () => void setTimeout(() => presenting.delete(presenter), 0);
  }, [presenter]);
  useLayoutEffect(() => void (isPresented && onShow?.()), [isPresented, onShow]);
  return isPresented ? createElement('Modal', props, createElement(Controller, { value: own }, children)) : null;
}

module.exports = { __esModule: true, default: Modal, presenting };
