import { readCommand } from "./read-command";

process.exitCode = await readCommand(process.argv.slice(2));
