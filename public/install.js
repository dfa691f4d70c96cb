// Browsers offer service workers only on loopback and over HTTPS.
window.addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
