const { existsSync, realpathSync } = require('node:fs');
const path = require('node:path');
const { build } = require('./build');
const { ROOT, exitOnFailure } = require('./project');

// npm runs this when it packs the project, which an install from git also does, and after it
// installs the checkout's own dependencies. Only a package needs the build.
const command = process.env.npm_command;
const prefix = process.env.npm_config_local_prefix;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && prefix && realpathSync(prefix) === realpathSync(ROOT);

// With `--omit=dev` there is nothing to build, and so no need for the list.
if (existsSync(path.join(ROOT, 'node_modules', 'name-suggestion-index'))) {
  require('tsx/cjs/api').require('./reduceShops.ts', module.filename);
}
if (!isOwnInstall) exitOnFailure(build());
