// Loaded ahead of a process under test. Prints each attempt to reach the network, by it and by its children.
import childProcess from "node:child_process";
import dgram from "node:dgram";
import dns from "node:dns";
import { syncBuiltinESMExports } from "node:module";
import net from "node:net";

function watch(owner, name, describe) {
  const original = owner[name];
  owner[name] = function (...given) {
    const target = describe(given.flat()[0]);
    if (target) console.error(`network: ${name} ${target}`);
    return original.apply(this, given);
  };
}

watch(net.Socket.prototype, "connect", (to) => !to?.path && typeof to !== "string" && `${to.host}:${to.port ?? to}`);
watch(dns, "lookup", (host) => !net.isIP(host) && host);
watch(dgram.Socket.prototype, "send", () => "a datagram");

const { fork } = childProcess;
childProcess.fork = (file, args, options) =>
  fork(file, args, { ...options, execArgv: ["--import", import.meta.url, ...options.execArgv] });
syncBuiltinESMExports();
console.error("watching a process");
