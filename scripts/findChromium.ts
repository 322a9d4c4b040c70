import which from 'which';

export function findChromium(): string {
  const commandPaths = ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? commandPaths.find(commandPath => commandPath !== null);
  if (!executablePath) {
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
