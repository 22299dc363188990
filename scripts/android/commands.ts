import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Throws only if `command` cannot be started. */
export function spawnCommand(
  command: string,
  args: string[],
  input?: string,
): SpawnSyncReturns<string> {
  const result = spawnSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (result.error) {
    throw new Error(
      `Cannot run "${command}" (${result.error.message}). docs/release.md lists the required tools.`,
    );
  }
  return result;
}

/** Returns the standard output. Throws if the exit status is not 0. */
export function runCommand(command: string, args: string[], input?: string): string {
  const { status, stdout, stderr } = spawnCommand(command, args, input);
  if (status !== 0) {
    throw new Error(`"${command}" exited with status ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}
