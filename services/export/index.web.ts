import type { Archives } from './types';

const objectUrls: string[] = [];

export const archives = {
  async receive(name, response) {
    const href = URL.createObjectURL(await response.blob());
    objectUrls.push(href);
    return () => {
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return Promise.resolve();
    };
  },

  clear() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
} satisfies Archives;
