import { runExtractBillCommand } from './extractBillCommand';
import { runMergeCommand } from './mergeCommand';
import { reportFailure } from './reportFailure';

const COMMANDS = new Map([
  ['merge', runMergeCommand],
  ['extract-bill', runExtractBillCommand],
]);

const [commandName = '', ...commandArguments] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (runCommand) {
  runCommand(commandArguments).catch((error: unknown) =>
    reportFailure(String(error)),
  );
} else {
  reportFailure(
    'Usage: npm run -s pdf -- merge OUTPUT FILE... | extract-bill FILE...',
  );
}
