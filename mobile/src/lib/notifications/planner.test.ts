import { createMemoryScheduler } from "./memory-scheduler";
import { createPlanner, MOST_SCHEDULED } from "./planner";

const NOW = Date.parse("2027-01-05T10:00:00Z");
const inMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();
const due = (id, minutes) => ({ id, profileId: "alex", title: id, body: "", dueAt: inMinutes(minutes) });

let scheduler;
let planner;
const scheduledIds = () => [...scheduler.scheduled.values()].map(({ id }) => id);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  scheduler = createMemoryScheduler();
  planner = createPlanner(scheduler);
});

test("replaces what an earlier run left, with the nearest reminders and no past one", async () => {
  await scheduler.schedule(due("left over", 5));
  const coming = Array.from({ length: 70 }, (_, index) => due(`in ${index + 1}`, index + 1));
  await planner.plan([due("past", -1), ...[...coming].reverse()]);
  expect(scheduledIds()).toEqual(coming.slice(0, MOST_SCHEDULED).map(({ id }) => id));
});

test("follows edits and deletions, however quickly they come", async () => {
  await Promise.all([
    planner.plan([due("a", 2), due("b", 3)]),
    planner.plan([due("a", 9), due("b", 3)]),
    planner.plan([due("a", 9)]),
  ]);
  expect([...scheduler.scheduled.values()]).toEqual([due("a", 9)]);
});

test("a notification that is due but not yet delivered still arrives, once, and opens its reminder", async () => {
  const opened = jest.fn();
  scheduler.onOpen(opened);
  await planner.plan([due("a", 2)]);
  expect(scheduler.fire(inMinutes(1))).toEqual([]);

  jest.setSystemTime(Date.parse(inMinutes(3)));
  await planner.plan([due("a", 2)]);
  scheduler.fire(inMinutes(3))[0].tap();
  expect(opened).toHaveBeenCalledWith(due("a", 2));

  await planner.plan([due("a", 2)]);
  expect(scheduledIds()).toEqual([]);
});

test("what the system failed to schedule is tried again", async () => {
  jest.spyOn(scheduler, "schedule").mockRejectedValueOnce(new Error("Busy"));
  await expect(planner.plan([due("a", 2)])).rejects.toThrow("Busy");
  await planner.plan([due("a", 2)]);
  expect(scheduledIds()).toEqual(["a"]);
});
