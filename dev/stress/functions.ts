import { countBy } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { HttpsError } from "firebase-functions/https";
import { setTimeout as sleep } from "node:timers/promises";
import pTimeout from "p-timeout";
import { createFacilitiesNear } from "../../functions/src/facilities/handler";
import { FACILITIES_DEADLINE_MS, type FacilitiesRequest } from "../../src/contracts/facilitiesNear";
import { FACILITY_TYPES, facilitySchema } from "../../src/facilities/facility";
import { requestFor } from "../../src/facilities/search";
import { callFunction } from "../servers/callFunction";
import { startProvider, type ProviderControl } from "../servers/provider";
import { GANGNAM_STATION } from "../servers/provider/samples";
import { createDice } from "../dice";
import { startBackend } from "../stack/backend";

const CALLERS = 200;
const FLAP_MS = 700;
const FLAPS = process.argv.includes("--short") ? 14 : 60;
const RECOVERY_TRIES = 90;
/** The emulator queues what its few processes cannot take at once, so a call may wait there as well. */
const EMULATOR_DEADLINE_MS = 120_000;
/** Three hours pass each second, so that lists expire and are refreshed during the run. */
const CLOCK_SPEED = 10_800;

const BUSAN = { lat: 35.158, lng: 129.06 };
const ULLEUNG = { lat: 37.484, lng: 130.905 };
const REQUESTS = [GANGNAM_STATION, BUSAN, ULLEUNG].flatMap((point) => [
  ...FACILITY_TYPES.map((type) => requestFor({ type, radiusKm: 10 }, point)),
  requestFor({ type: "hospital", radiusKm: 10, departments: ["paediatrics", "dentistry"] }, point),
]);

const PASSING_FAULTS: ProviderControl[] = [
  { mode: "failing" },
  { mode: "failing", fromPage: 2 },
  { mode: "failing", form: "gatewayXml", code: "04" },
  { mode: "failing", form: "serverError" },
  { mode: "failing", form: "maintenancePage" },
  { mode: "failing", form: "cutShort" },
  { mode: "empty" },
  { mode: "empty", fromPage: 2 },
  { mode: "partial" },
  { mode: "slow", delayMs: 4_000 },
];
/** These rest an operation for minutes, which only the fast clock can wait out. */
const LASTING_FAULTS: ProviderControl[] = [
  { mode: "failing", form: "quotaText" },
  { mode: "failing", form: "unauthorized" },
];

const UNAVAILABLE = "unavailable";
const silent = { warn() {}, error() {} };

type Target = {
  name: string;
  control: (settings: ProviderControl) => void;
  faults: ProviderControl[];
  deadlineMs: number;
  /** Gives the reply, or a refusal's code. */
  call: (request: FacilitiesRequest) => Promise<unknown>;
};

const idsOf = (reply: unknown) =>
  facilitySchema
    .array()
    .parse(reply)
    .map(({ id }) => id)
    .join();

/** Every reply must be the whole list or an honest refusal, and all must be whole once the provider settles. */
async function stress({ name, control, faults, deadlineMs, call }: Target, whole: Map<FacilitiesRequest, string>) {
  async function judge(request: FacilitiesRequest): Promise<string> {
    try {
      const reply = await pTimeout(call(request), { milliseconds: deadlineMs });
      if (typeof reply === "string") return reply;
      return idsOf(reply) === whole.get(request) ? "whole" : `an empty or partial ${request.types[0]} list`;
    } catch (error) {
      return String(error);
    }
  }

  const outcomes: string[] = [];
  let isFlapping = true;
  async function flap() {
    const dice = createDice("flaps");
    for (const turn of range(FLAPS)) {
      // Small pages, so that a fault can strike in the middle of a list.
      control({ ...(turn % 3 === 2 ? { mode: "ok" } : dice.pick(faults)), maxRows: 500 });
      await sleep(FLAP_MS);
    }
    control({ mode: "ok" });
    isFlapping = false;
  }
  async function caller(index: number) {
    const dice = createDice(`caller ${index}`);
    while (isFlapping) {
      outcomes.push(await judge(dice.pick(REQUESTS)));
      await sleep(dice.int(100, 1_000));
    }
  }
  await Promise.all([flap(), ...range(CALLERS).map(caller)]);

  let recovered = false;
  for (let tries = 0; tries < RECOVERY_TRIES && !recovered; tries++) {
    await sleep(1_000);
    recovered = (await Promise.all(REQUESTS.map(judge))).every((outcome) => outcome === "whole");
  }
  console.log(`${CALLERS} callers, ${name}:`, { ...countBy(outcomes, String), recovered });
  if (!recovered || outcomes.some((outcome) => outcome !== "whole" && outcome !== UNAVAILABLE)) process.exitCode = 1;
}

async function run() {
  const provider = await startProvider();
  const access = { url: provider.url, key: "stress", logger: silent };
  const healthy = createFacilitiesNear(access);
  const whole = new Map(
    await Promise.all(REQUESTS.map(async (request) => [request, idsOf(await healthy(request))] as const)),
  );

  // The emulator gives each concurrent call a process of its own, so sharing one instance is tried without it.
  const instance = createFacilitiesNear({
    ...access,
    now: () => performance.timeOrigin + performance.now() * CLOCK_SPEED,
  });
  await stress(
    {
      name: "one instance on a fast clock",
      control: provider.control,
      faults: [...PASSING_FAULTS, ...LASTING_FAULTS],
      deadlineMs: FACILITIES_DEADLINE_MS,
      call: (request) =>
        instance(request).catch((error: unknown) => (error instanceof HttpsError ? error.code : "crash")),
    },
    whole,
  );
  await provider.close();

  process.env.FUNCTIONS_EMULATOR_PARALLEL = "6";
  const backend = await startBackend();
  const url = `${backend.functionsUrl}/facilitiesNear`;
  // Empty requests start the emulator's processes without loading a list.
  await Promise.all(range(CALLERS).map(() => callFunction(url, {})));
  await stress(
    {
      name: "through the emulator",
      control: backend.provider.control,
      faults: PASSING_FAULTS,
      deadlineMs: EMULATOR_DEADLINE_MS,
      call: (request) => callFunction(url, request).then(({ result, error }) => error?.status.toLowerCase() ?? result),
    },
    whole,
  );
  await backend.close();
}

void run();
