// Browsers offer service workers only over HTTPS and on localhost.
window.addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
