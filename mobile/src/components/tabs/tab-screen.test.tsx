import "@test/sheet";
import { server, signInToStandIn, startApp } from "@test/app";
import { fireEvent, screen } from "@testing-library/react-native";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("on a phone, the sheet switches profile, the calendar lists a day, and a biomarker draws its chart", async () => {
  server.onboard();
  const profileId = server.run("createProfile", { name: "Mia", kind: "child" });
  const today = new Date().toLocaleDateString("sv");
  const glucose = { name: "Glucose", unit: "mg/dL", refLow: 70, refHigh: 99 };
  const rows = [
    { ...glucose, id: "a", value: 90, takenOn: "2020-01-01" },
    { ...glucose, id: "b", value: 108, takenOn: today },
  ];
  server.run("saveResults", { profileId, rows });
  await signInToStandIn();
  await startApp();

  await press("Alex, switch profile");
  fireEvent.press(await screen.findByText("Mia"));
  fireEvent.press(await screen.findByRole("radio", { name: "Calendar" }));
  await screen.findByRole("button", { name: /today · has records/ });
  fireEvent.press(screen.getByText("Lab panel"));
  fireEvent.press(await screen.findByText("Glucose"));

  await screen.findByRole("img", { name: "Chart of Glucose, 2 points" });
  const [earlier, later] = screen.getAllByTestId("chart-point").map(({ props }) => props);
  expect(later.cx).toBeGreaterThan(earlier.cx);
  expect(later.cy).toBeLessThan(earlier.cy);
});
