// Part of the service worker, which is where a tap on a notification arrives.
async function handToApp(data) {
  const [open] = await self.clients.matchAll({ type: 'window' });
  const app = open ?? (await self.clients.openWindow('/'));
  app?.postMessage({ tappedNotification: data });
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(handToApp(event.notification.data));
});
