// The app's service worker is limited to /app/. This one does the server's redirect to it, so that it works offline.
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && ['/', '/app'].includes(pathname))
    event.respondWith(Response.redirect(`${origin}/app/`));
});
