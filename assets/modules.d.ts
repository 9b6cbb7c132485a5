/** Metro turns a required font into an asset id. */
declare module '*.ttf' {
  const asset: number;
  export = asset;
}
