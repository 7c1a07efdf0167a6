const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Notifications scheduled on the device need no push entitlement, and a free Apple account cannot
 * sign one. Plugins take effect from last to first, so list this before expo-notifications.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
