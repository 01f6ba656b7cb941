/**
 * React Navigation registers each container that mounts in a global `WeakMap`, for its dev tools.
 * Replaces it with a `Map`, whose keys can be listed. Call it before signing in.
 */
export function exposeNavigationContainers({ page }) {
  return page.evaluate(() => {
    window.REACT_NAVIGATION_DEVTOOLS = new Map();
  });
}

/** Calls `goBack` on the current container, as React Navigation's `hardwareBackPress` listener does. */
export function pressAndroidBack({ page }) {
  return page.evaluate(() => [...window.REACT_NAVIGATION_DEVTOOLS.keys()].at(-1).goBack());
}
