const { createContext, createElement, useContext, useLayoutEffect, useState } = require('react');
const { Platform } = require('react-native');

/** What one view controller has presented, from when it is asked until its dismissal has ended. */
const newController = () => ({ isPresenting: false });
const rootController = newController();
const Controller = createContext(rootController);

/**
 * Follows RCTModalHostViewComponentView: a modal asks its controller once, as it mounts, and UIKit ignores that while
 * the controller presents another. It then never shows and sends no event. Android's dialogs always show.
 */
function Modal({ children, onShow, ...props }) {
  const presenter = useContext(Controller);
  const [own] = useState(newController);
  const [isPresented, setPresented] = useState(false);
  useLayoutEffect(() => {
    if (Platform.OS === 'ios' && presenter.isPresenting) return;
    presenter.isPresenting = true;
    setPresented(true);
    return () => void setTimeout(() => (presenter.isPresenting = false), 0);
  }, [presenter]);
  useLayoutEffect(() => void (isPresented && onShow?.()), [isPresented, onShow]);
  return isPresented ? createElement('Modal', props, createElement(Controller, { value: own }, children)) : null;
}

module.exports = { __esModule: true, default: Modal, rootController };
