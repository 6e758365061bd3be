import { fork } from 'node:child_process';
import { once } from 'node:events';

// pg reads these for whatever DATABASE_URL omits. Others, such as store credentials, stay out.
const INHERITED_VARIABLE_PATTERN = /^(PG\w+|USER|HOME)$/;

/**
 * Runs an entry point as a process on a loopback port, and resolves once it listens or exits.
 * It depends on no test runner; the caller must call `kill`.
 */
export async function spawnEntry(
  entryPath: string,
  variables: NodeJS.ProcessEnv,
  nodeOptions: string[] = [],
) {
  const inheritedVariables = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name)),
  );
  const child = fork(entryPath, {
    cwd: new URL('../..', import.meta.url),
    env: { ...inheritedVariables, HOST: '127.0.0.1', PORT: '0', ...variables },
    execArgv: ['--import', 'tsx', ...nodeOptions],
    silent: true,
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);

  let output = '';
  const url = await new Promise<string | undefined>((resolve) => {
    let listeningUrl: string | undefined;
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      listeningUrl ??= /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    }
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    child.on('close', () => resolve(undefined));
  });

  async function kill() {
    child.kill('SIGKILL');
    await exitCode;
  }

  return { child, url, exitCode, kill, getOutput: () => output };
}
