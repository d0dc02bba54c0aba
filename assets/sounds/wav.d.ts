/** Metro resolves a sound file to an asset module id. */
declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
