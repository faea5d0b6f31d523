import path from 'node:path';

/** npm runs a script in the project root, and passes the caller's directory as INIT_CWD. */
export function resolveCallerPath(relativePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', relativePath);
}
