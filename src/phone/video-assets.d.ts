/** Metro ships the file with the app. The import is its id for expo-asset. */
declare module '*.mp4' {
  const id: number;
  export default id;
}
