// The first DateTimeFormat loads the browser's locale data. This does so while the app bundle is still downloading.
new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' }).format();
