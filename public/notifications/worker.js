// Opens the screen that a notification is about. Its tag is that screen's path.

async function openScreen(path) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = tabs.find(({ url }) => !new URL(url).pathname.startsWith('/console'));
  if (!app) return self.clients.openWindow(path);

  app.postMessage({ tappedPath: path });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.tag));
});
