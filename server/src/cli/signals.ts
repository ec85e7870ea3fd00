/** Resolves when the process is asked to stop. A signal that comes twice, as it does through npm, counts once. */
export const stopRequested = () =>
  new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
  });
