const path = require('node:path');
const { DIST, exitOnFailure, exportApp } = require('./project');

// Hermes ships no compiler for Linux on Arm.
const lacksHermes = process.platform === 'linux' && process.arch !== 'x64';

exitOnFailure(
  exportApp([
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--output-dir', path.join(DIST, 'native')],
    ...(lacksHermes ? ['--no-bytecode'] : []),
  ]),
);
