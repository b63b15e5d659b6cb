const { realpathSync } = require('node:fs');
const { build } = require('./build');
const { ROOT, exitOnFailure } = require('./project');

// npm runs this when it packs the project, which an install from git also does, and after it
// installs the checkout's own dependencies. Only a package needs the build.
const command = process.env.npm_command;
const prefix = process.env.npm_config_local_prefix;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && prefix && realpathSync(prefix) === realpathSync(ROOT);

if (!isOwnInstall) exitOnFailure(build());
