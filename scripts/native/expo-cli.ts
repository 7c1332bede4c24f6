import { spawnSync } from 'node:child_process';

/** Runs a command of the `expo` package offline and returns its standard output. */
export function runExpoTool(
  toolName: 'expo' | 'expo-modules-autolinking',
  toolArguments: string[],
  projectRoot: string,
): string {
  const { error, status, stdout, stderr } = spawnSync(toolName, toolArguments, {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error)
    throw new Error(`Cannot start ${toolName}; use npm run check:native`, { cause: error });
  if (status !== 0) {
    const command = [toolName, ...toolArguments].join(' ');
    throw new Error(`"${command}" exited with status ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
