/** Ships the file beside the engine page, unchanged. The import is its name for `io/shipped`. */
declare module '*?file' {
  const name: string;
  export default name;
}

/** Bundles the module as a worker's script. The import is its name for `workerOf`. */
declare module '*?worker' {
  const name: string;
  export default name;
}
