import { cleanup } from "@testing-library/react-native/pure";

// Testing Library's own hook first yields to the event loop, where the timers of lists and tabs would fire outside `act`.
afterEach(cleanup);
