// Import this in a test that opens a sheet. The router's testing library puts Reanimated's own mock in its place, and
// that mock's shared values take no listeners.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useSharedValue: (value) =>
    jest.requireActual("react").useRef({ value, addListener() {}, removeListener() {} }).current,
}));
