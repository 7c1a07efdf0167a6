/** The web app always talks to the server that served it. */
export const ServerChoice = () => null;
