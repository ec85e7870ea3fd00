#!/usr/bin/env node
import { existsSync } from "node:fs";
import { ApiError, causesOf } from "../errors";
import { OperatorError } from "../operator-error";
import { VERSION } from "../paths";

interface Command {
  name: string;
  operands?: string[];
  summary: string;
  /** It checks its own arguments, and has its own --help. */
  hasOptions?: boolean;
  run(...operands: string[]): Promise<number | void>;
}

// A command is loaded only when it is run, so that none pays for another's libraries.
const COMMANDS: Command[] = [
  {
    name: "serve",
    summary: "Run the server and the web app",
    run: async () => (await import("./serve")).serve({ demo: false }),
  },
  {
    name: "demo",
    summary: "Try it on this machine: any e-mail, code 123456, sample reports",
    run: async () => (await import("./serve")).serve({ demo: true }),
  },
  {
    name: "read",
    operands: ["FILE..."],
    summary: "Print the results in lab reports, storing nothing",
    hasOptions: true,
    run: async (...args) => (await import("@lab-tracker/reader/cli")).readCommand(args),
  },
  {
    name: "worker",
    summary: "Read reports for the servers that share DATABASE_URL",
    run: async () => (await import("./worker")).worker(),
  },
  {
    name: "plan",
    operands: ["EMAIL", "free|premium"],
    summary: "Set an account's plan",
    run: async (email, plan) => (await import("./operator-commands")).plan(email, plan),
  },
  {
    name: "backup",
    operands: ["FILE"],
    summary: "Write the database and all files to a ZIP, also while the server runs",
    run: async (file) => (await import("./operator-commands")).backup(file),
  },
  {
    name: "restore",
    operands: ["FILE"],
    summary: "Fill a new DATA_DIR from a backup",
    run: async (file) => (await import("./operator-commands")).restore(file),
  },
];

const synopsis = ({ name, operands = [] }: Command) => [name, ...operands].join(" ");

const USAGE = `Usage: lab-tracker COMMAND

${COMMANDS.map((command) => `  ${synopsis(command).padEnd(25)}${command.summary}`).join("\n")}
  -h, --help               Show this text
  -v, --version            Show the version

Settings such as PORT, HOST and DATA_DIR come from the environment, or from a .env file in the working folder.`;

function finish(exitCode: number, message: string) {
  (exitCode === 0 ? console.log : console.error)(message);
  return exitCode;
}

async function main([name = "--help", ...operands]: string[]) {
  const isHelp = (word: string) => ["--help", "-h"].includes(word);
  if (isHelp(name) || name === "help") return finish(0, USAGE);
  if (["--version", "-v"].includes(name)) return finish(0, VERSION);
  const command = COMMANDS.find((known) => known.name === name);
  if (!command) return finish(2, `There is no command "${name}".\n\n${USAGE}`);

  if (!command.hasOptions) {
    const usage = `Usage: lab-tracker ${synopsis(command)}\n\n${command.summary}.`;
    if (operands.some(isHelp)) return finish(0, usage);
    if (operands.length !== (command.operands?.length ?? 0) || operands.some((word) => word.startsWith("-"))) {
      return finish(2, usage);
    }
  }
  if (existsSync(".env")) process.loadEnvFile();
  return (await command.run(...operands)) ?? 0;
}

process.exitCode = await main(process.argv.slice(2)).catch((error) => {
  const isExpected = error instanceof OperatorError || error instanceof ApiError || "syscall" in error;
  if (!isExpected) throw error;
  return finish(
    1,
    causesOf(error)
      .map(({ message, code }) => message || code)
      .join("\n"),
  );
});
