#!/usr/bin/env node
import { StartupError } from '../Backend/utils/startup/StartupError.js';
import { runToEnd } from '../scripts/lib/entryPoint.js';
import { installMissingLibraries } from '../scripts/lib/install.js';
import { launch } from '../scripts/lib/launcher.js';

const USAGE = `Usage:
  school-advice-call                                  Start the server and the web app
  school-advice-call operator grant EMAIL             Make an account an operator
  school-advice-call operator reset-password EMAIL    Give an account a new password
  school-advice-call operator contact USER_ID         Print an account's e-mail address
  school-advice-call operator reports                 Print the reports that no operator may act on
  school-advice-call operator resolve ID ACTION       Act on one of them
  school-advice-call operator backup FOLDER           Copy the private database

Settings come from the environment or .env: PORT, HOST, DATA_DIR and those in docs/production.md.`;

const [command, ...args] = process.argv.slice(2);

await runToEnd(async () => {
  if (command === undefined) {
    await launch();
  } else if (command === 'operator') {
    await installMissingLibraries();
    const { runOperatorCommand } = await import('../scripts/lib/operator.js');
    await runOperatorCommand(args);
  } else if (['--help', '-h', 'help'].includes(command)) {
    console.log(USAGE);
  } else {
    throw new StartupError(USAGE);
  }
});
