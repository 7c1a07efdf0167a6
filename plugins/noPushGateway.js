/** A build with no gateway has no system notifications. Its in-app list works as ever. */
export const pushGateway = undefined;
