// Metro resolves a file whose extension is in `assetExts` to the asset's module id.

declare module '*.tflite' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.data' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.txt' {
  const moduleId: number;
  export default moduleId;
}
