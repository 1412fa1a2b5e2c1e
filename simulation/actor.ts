import type { Device } from "./device";
import type { EditLog } from "./editLog";
import { RECORD_EDITS, type EditContext, type RandomEdit } from "./edits";
import type { SeededRandom } from "./random";
import { listRowVersions } from "./snapshot";
import { deleteSong, openEditor } from "./textEdits";
import { deliverRequest, failRequest, type Transport } from "./transport";

type WeightedStep = [weight: number, run: () => Promise<unknown>];

/** Drives one device with random edits, syncs and network faults. */
export class Actor {
  /** Saves the editor that is open, if there is one. */
  private saveEditor: RandomEdit | null = null;
  private hasAccount = false;
  private readonly delayedRequests: Request[] = [];
  /** The statuses of the responses that were not successful. */
  readonly errorStatuses: number[] = [];
  faultCount = 0;

  constructor(
    readonly device: Device,
    private readonly email: string,
    private readonly random: SeededRandom,
    private readonly log: EditLog,
  ) {}

  async runRandomStep(): Promise<void> {
    await this.runWeightedStep([
      [12, () => this.runRandomEdit()],
      [4, () => this.signInOrSync()],
      [4, () => this.syncWithFault()],
      [1, () => this.device.restart()],
      [1, () => this.deliverDelayedRequests()],
    ]);
  }

  signInOrSync(): Promise<void> {
    this.hasAccount = true;
    return this.device.isSignedIn ? this.device.sync() : this.device.signIn(this.email);
  }

  async applyEdit(edit: RandomEdit): Promise<void> {
    const { database } = this.device;
    const before = await listRowVersions(database);
    await edit(this.buildContext());
    this.log.recordEdit(before, await listRowVersions(database), this.hasAccount);
  }

  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0)) {
      await this.deliverWithoutResponse(request);
    }
  }

  private buildContext(): EditContext {
    return { database: this.device.database, random: this.random, log: this.log };
  }

  private async runWeightedStep(steps: WeightedStep[]): Promise<void> {
    const candidates = steps.flatMap(([weight, run]) => Array.from({ length: weight }, () => run));
    await this.random.drawItem(candidates)?.();
  }

  private runRandomEdit(): Promise<void> {
    return this.runWeightedStep([
      ...RECORD_EDITS.map((edit): WeightedStep => [1, () => this.applyEdit(edit)]),
      [1, () => this.applyEdit(deleteSong)],
      [10, () => this.saveAndOpenEditor()],
    ]);
  }

  private async saveAndOpenEditor(): Promise<void> {
    await this.applyEdit(this.saveEditor ?? (await openEditor(this.buildContext())));
    const staysOpen = this.random.drawBoolean();
    this.saveEditor = staysOpen ? await openEditor(this.buildContext()) : null;
  }

  private async deliverWithoutResponse(request: Request): Promise<void> {
    const response = await deliverRequest(request);
    await response.arrayBuffer();
    if (!response.ok) {
      this.errorStatuses.push(response.status);
    }
  }

  private listFaults(): Transport[] {
    const loseResponse: Transport = (request) =>
      this.deliverWithoutResponse(request).then(failRequest);
    const delayRequest: Transport = (request) => {
      this.delayedRequests.push(request);
      return failRequest();
    };
    const editDuringRequest: Transport = (request) =>
      this.runRandomEdit().then(() => deliverRequest(request));
    const restartDuringRequest: Transport = (request) =>
      this.device.restart().then(() => deliverRequest(request));
    return [failRequest, loseResponse, delayRequest, editDuringRequest, restartDuringRequest];
  }

  /** The first request of the sync meets a fault, and each later one does with equal odds. */
  private async syncWithFault(): Promise<void> {
    let requestCount = 0;
    const transport: Transport = (request) => {
      requestCount += 1;
      const hasFault = requestCount === 1 || this.random.drawBoolean();
      const fault = hasFault ? this.random.drawItem(this.listFaults()) : undefined;
      this.faultCount += fault ? 1 : 0;
      return (fault ?? deliverRequest)(request);
    };
    await this.device.runWithTransport(transport, () => this.device.session.requestSync());
  }
}
