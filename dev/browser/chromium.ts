/** scripts/run.mjs finds the browser. The flags keep it from calling its maker's servers. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CAPAZO_CHROMIUM,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
