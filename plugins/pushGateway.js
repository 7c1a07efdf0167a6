const fs = require('node:fs');
const path = require('node:path');

const fromRoot = (relative) => path.resolve(__dirname, '..', relative);

const ON_DEVICE = fromRoot('dev/push');
const NONE = require.resolve('./noPushGateway');

/** A chosen path is taken as it is, so a mistake in it fails the build. */
function locate(choice) {
  if (choice) return choice === 'none' ? NONE : fromRoot(choice);
  return fs.existsSync(ON_DEVICE) ? ON_DEVICE : NONE;
}

const located = locate(process.env.CAPAZO_PUSH_GATEWAY);

/** The name that the app imports its PushGateway by, and the module that stands behind it. */
module.exports = {
  alias: 'capazo-push-gateway',
  path: located,
  isBuiltIn: located === ON_DEVICE || located === NONE,
};
