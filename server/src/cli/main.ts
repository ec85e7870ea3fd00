#!/usr/bin/env node
import { existsSync } from "node:fs";
import { OperatorError } from "../operator-error";
import { VERSION } from "../paths";

interface Command {
  operands?: string[];
  summary: string;
  /** Each command is loaded only when it is run, so that none pays for another's libraries. */
  run(operands: string[]): Promise<unknown>;
}

const COMMANDS: Record<string, Command> = {
  serve: {
    summary: "Run the server and the web app",
    run: async () => (await import("./serve")).serve({ demo: false }),
  },
  demo: {
    summary: "Try it on this machine: any e-mail, code 123456, sample reports",
    run: async () => (await import("./serve")).serve({ demo: true }),
  },
};

function usage() {
  const lines = Object.entries(COMMANDS).map(([name, { operands = [], summary }]) => {
    return `  ${[name, ...operands].join(" ").padEnd(26)}${summary}`;
  });
  return `Usage: lab-tracker COMMAND\n\n${lines.join("\n")}`;
}

async function main([name = "--help", ...operands]: string[]) {
  if (name === "--version") return console.log(VERSION);
  if (existsSync(".env")) process.loadEnvFile();
  const command = COMMANDS[name];
  if (!command) return console.log(usage());
  await command.run(operands);
}

await main(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
