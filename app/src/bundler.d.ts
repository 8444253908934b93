declare module '*.ttf' {
  const asset: number;
  export default asset;
}

/** Settings that are written into the app when it is built. */
declare namespace NodeJS {
  interface ProcessEnv {
    APPLE_TEAM_ID?: string;
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_SUPPORT_EMAIL?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY?: string;
    EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY?: string;
  }
}
