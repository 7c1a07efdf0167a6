/** Resolved by plugins/pushGateway.js. A build may have none. */
declare module 'capazo-push-gateway' {
  export const pushGateway: import('./gateway').PushGateway | undefined;
}
