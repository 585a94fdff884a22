import type Real from "expo-constants";
import { phone } from "../testing/phone";

export const { ExecutionEnvironment } = jest.requireActual("../../node_modules/expo-constants/src/Constants.types");

/** A build with expo-dev-client, served from the machine that also runs the backend. Plain builds have no `hostUri`. */
const constants: Partial<typeof Real> = {
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: { name: "Test", slug: "test", hostUri: "127.0.0.1:8081", extra: { apiPort: phone.apiPort } },
};

export default constants;
