/**
 * Runs in the page, in place of the Maps JavaScript API, so that nothing is asked of Google. It has only the parts of
 * `google.maps` that the Hole view uses, and leaves its map at `window.standInMap` for a test to drive.
 */
export function installGoogleMaps() {
  class StandInMap extends EventTarget {
    renderingType = 'VECTOR';

    constructor(div, options) {
      super();
      Object.assign(this, { div, options });
      window.standInMap = this;
    }

    getDiv = () => this.div;
    getRenderingType = () => this.renderingType;
    setOptions = (options) => Object.assign(this.options, options);
    moveCamera = this.setOptions;
  }

  function addListener(map, type, listener) {
    map.addEventListener(type, listener);
    return { remove: () => map.removeEventListener(type, listener) };
  }

  const maps = {
    Map: StandInMap,
    Settings: { getInstance: () => ({}) },
    event: { addListener, clearInstanceListeners() {} },
    importLibrary: async () => maps,
  };
  window.google = { maps };
}
