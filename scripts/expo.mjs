import { runExpo } from './expo-cli.mjs';

runExpo(process.argv.slice(2));
