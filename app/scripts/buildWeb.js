// Builds the web app into the repository's web/ folder. Further arguments go to `expo export`.
import { runExpo } from './expo.js';

runExpo(['export', '--platform', 'web', '--output-dir', '../web', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
