import type { Call, Fault } from "@sustento/dev-server/faults/faults";
import { waitUntil } from "../cluster/cluster";
import { send } from "../cluster/requests";
import { newEmail, signInOverHttp } from "../support/api-client";
import { call } from "./phone";
import type { Scene } from "./scene";

const OUTSIDE_CALLS: Call[] = ["pubmed", "europepmc", "plan", "draft", "check"];

/** Lasts until each provider and each model call has given each of the faults. */
export function outsideFaults(faults: Fault[]): Scene {
  return {
    name: `providers and the model answering ${faults.join(", ")}`,
    async strike(world) {
      const served = OUTSIDE_CALLS.map(() => 0);
      for (const [index, outsideCall] of OUTSIDE_CALLS.entries())
        world.standIns.faults.set(outsideCall, () =>
          world.chance(outsideCall === "check" ? 0.15 : 0.3)
            ? faults[served[index]++ % faults.length]
            : null,
        );
      await waitUntil("every fault was met", () => Math.min(...served) >= faults.length);
    },
  };
}

/** Sparing, since a user whose call gets no reply waits out the whole time limit. */
export const outsideSilence: Scene = {
  name: "providers and the model answering nothing",
  strike({ standIns }) {
    for (const outsideCall of OUTSIDE_CALLS) {
      let left = 2;
      standIns.faults.set(outsideCall, () => (left-- > 0 ? "silence" : null));
    }
  },
};

export const smtpDown: Scene = {
  name: "SMTP down",
  failsNone: true,
  async strike(world) {
    const { faults, inbox } = world.standIns;
    const apiUrl = world.processes[0].url;
    const email = newEmail();
    faults.set("mail", "outage");
    const { status } = await send(apiUrl, { path: "/auth/code", body: { email } });
    world.check("replies", status === 503, `asking for a code gave ${status}`);
    const { id, user } = world.journal.find(({ deleted }) => !deleted);
    const body = { reason: "other" };
    await call(world, { token: user.token, path: `/queries/${id}/report`, body });
    const refused =
      "select from graphile_worker.jobs where task_identifier = 'mail-report' and last_error is not null";
    await waitUntil("the report's mail is refused", async () => (await world.sql(refused)).length);

    faults.set("mail", null);
    await signInOverHttp({ apiUrl, inbox }, email);
    const unmailed = "select from answer_reports where unmailed_answer is not null";
    await waitUntil("the report is mailed", async () => (await world.sql(unmailed)).length === 0);
  },
};
