const { build } = require('./build');
const { SERVER_FILE, exitOnFailure } = require('./project');

// One process, so that a signal sent to it stops the server.
exitOnFailure(build().then(() => require(SERVER_FILE)));
