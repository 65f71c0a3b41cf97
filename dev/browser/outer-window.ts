/** The window with the panel when the app runs in its frame, and otherwise the app's own. */
export function outerWindow(): Window {
  return window.frameElement ? window.parent : window;
}
