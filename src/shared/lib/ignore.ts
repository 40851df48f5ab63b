/** For `.catch`, where a failure costs nothing that the next attempt will not restore. */
export function ignore(): undefined {
  return undefined;
}
