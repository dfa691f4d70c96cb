// npm runs "prepare" after every install in a checkout, and also in its own clone when this package is
// installed from a git URL. Only then is a build needed, because dist/ is not in git.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const invokedFrom = realpathSync(process.env.INIT_CWD ?? '.') + sep;
if (!invokedFrom.startsWith(realpathSync('.') + sep)) await import('./build-web.mjs');
