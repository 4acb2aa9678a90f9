const {execFileSync} = require('node:child_process');

// The checks need nothing beyond the installed packages.
const OFFLINE_ENVIRONMENT = {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

/** Runs the installed Expo tool `toolName` in `projectRoot` and returns its standard output. */
function runExpoTool(toolName, args, projectRoot) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...args], {
    cwd: projectRoot,
    env: OFFLINE_ENVIRONMENT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

module.exports = {runExpoTool};
