import type { HealthDocument } from "@lab-tracker/core";
import type { Sync } from "./engine";

// A text PDF is read in a fraction of a second and a photo in a few, so the first checks come quickly.
const FIRST_DELAYS = [100, 150, 250, 250, 250, 400, 400, 400, 500, 500, 500, 750, 750, 1000, 1000, 1500, 2000];
const LATER_DELAY = 3000;
/** Pictures that have not come by then could not be made. */
const MAX_PICTURE_CHECKS = 40;

const isBeingRead = ({ extractionStatus }: HealthDocument) => ["queued", "processing"].includes(extractionStatus);
const lacksPictures = ({ fileKeys, pages, locked }: HealthDocument) =>
  fileKeys.length > 0 && pages.length === 0 && !locked;

interface Watch {
  reading: boolean;
  checks: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** Follows the documents that the server is working on, whichever screen is open. */
export class Poller {
  private readonly watches = new Map<string, Watch>();

  constructor(private readonly sync: Sync) {}

  update() {
    const { records, online } = this.sync.state.getState();
    const busy = this.sync.isClosed ? [] : records.documents.filter((each) => isBeingRead(each) || lacksPictures(each));
    for (const [id, { reading, timer }] of this.watches) {
      const document = busy.find((each) => each.id === id);
      if (document && isBeingRead(document) === reading) continue;
      clearTimeout(timer);
      this.watches.delete(id);
      // A reading that fails or finds nothing is given back to the quota.
      if (reading && !this.sync.isClosed) this.sync.cache.refetch(this.sync.cache.account).catch(() => {});
    }
    if (online) for (const document of busy) this.schedule(document);
  }

  private schedule(document: HealthDocument) {
    const watch = this.watches.get(document.id) ?? { reading: isBeingRead(document), checks: 0 };
    this.watches.set(document.id, watch);
    if (watch.timer || (!watch.reading && watch.checks >= MAX_PICTURE_CHECKS)) return;
    watch.timer = setTimeout(async () => {
      const { cache } = this.sync;
      await cache.refetch(cache.document(document.id)).catch(() => {});
      watch.timer = undefined;
      this.update();
    }, FIRST_DELAYS[watch.checks++] ?? LATER_DELAY);
  }
}
