/** Nothing is pushed from a server, so no device needs an address of its own. */
export const getToken = () => Promise.resolve('on-device');
