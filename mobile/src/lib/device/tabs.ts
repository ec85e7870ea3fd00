import { createSingleTab } from "@/lib/sync/turns";

export const tabs = createSingleTab();
