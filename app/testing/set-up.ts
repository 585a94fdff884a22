jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// jest-expo has empty doubles of its own for these.
jest.mock("expo-file-system", () => jest.requireActual("../__mocks__/expo-file-system"));

// Answers from a real server arrive when they please, so React runs as it does on a phone, outside `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
