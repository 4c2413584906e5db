import { inRepository } from "./paths";

type Command = [program: string, ...args: string[]];
type Place = { cwd?: string; env?: Record<string, string> };

/** execa is published only as an ES module. It finds the project's own tools and ends them when this process ends. */
async function launcher(place: Place) {
  const { execa } = await import("execa");
  return execa({ cwd: inRepository(), preferLocal: true, localDir: inRepository("dev"), all: true, ...place });
}

/** Runs a command to its end. A failure rejects with everything it printed. */
export async function run([program, ...args]: Command, place: Place = {}): Promise<void> {
  const launch = await launcher(place);
  await launch(program, args);
}

/** Runs a command that takes over the terminal, until the user ends it. */
export async function runInTerminal([program, ...args]: Command, place: Place): Promise<void> {
  const launch = await launcher(place);
  await launch(program, args, { stdio: "inherit", reject: false });
}

type Server = Place & { ready: RegExp; failed?: RegExp };

/** Starts a server and waits until it prints `ready`. */
export async function startProcess([program, ...args]: Command, { ready, failed, ...place }: Server) {
  const launch = await launcher(place);
  const child = launch(program, args, { buffer: false, reject: false, stdin: "ignore" });
  let logs = "";

  await new Promise<void>((resolve, reject) => {
    child.all.setEncoding("utf8").on("data", (text: string) => {
      logs += text;
      if (failed?.test(text)) child.kill();
      if (ready.test(text) && !child.killed) resolve();
    });
    void child.then(() => reject(new Error(`${program} did not start:\n${logs}`)));
  });

  return {
    output: child.all,
    logs: () => logs,
    async close() {
      child.kill();
      await child;
    },
  };
}
