import { runExpo } from './expo-cli.mjs';
import { addReleaseTags, writeServiceWorker } from './offline-app.mjs';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
addReleaseTags('dist');
writeServiceWorker('dist');
