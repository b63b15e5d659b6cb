const { realpathSync } = require('node:fs');
const { build } = require('./build');
const { ROOT, exitOnFailure } = require('./project');

// npm runs this when it packs the project, which an install from git also does, and after it
// installs the checkout's own dependencies. Only a package needs the build.
const { npm_command: command, npm_config_local_prefix: prefix } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && prefix && realpathSync(prefix) === realpathSync(ROOT);

if (!isOwnInstall) exitOnFailure(build());
