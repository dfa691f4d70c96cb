/* global BUILD_FILES */
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// A new version takes over only once every tab of the old one has closed, so the code never changes under
// an open database. The books are in the browser's private file system, which no worker or cache touches.
precacheAndRoute(BUILD_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
