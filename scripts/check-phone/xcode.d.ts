declare module 'xcode' {
  export function project(path: string): {
    parseSync(): { hash: { project: { objects: Record<string, Record<string, unknown>> } } };
  };
}
