export { buildServer as setup } from "../src/testing/processes";
