import type { HttpRequest, Network } from "@/ports/network";

export type RequestHandler = Network["sendRequest"];

interface FakeNetwork extends Network {
  /** Every request that the app has attempted. */
  requests: HttpRequest[];
  /** Request handlers by origin, such as `https://router.test`. */
  servers: Map<string, RequestHandler>;
  /** Receives requests for any other origin. By default it refuses them. */
  fallbackHandler: RequestHandler;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  let isOnline = true;

  const network: FakeNetwork = {
    requests: [],
    servers: new Map(),
    fallbackHandler: ({ url }) => Promise.reject(new TypeError(`connection refused for url ${url}`)),
    isOnline: async () => isOnline,
    async sendRequest(request) {
      network.requests.push(request);
      if (!isOnline) throw new TypeError(`network is offline for url ${request.url}`);
      const handleRequest = network.servers.get(new URL(request.url).origin) ?? network.fallbackHandler;
      return handleRequest(request);
    },
    setOnline(value) {
      isOnline = value;
    },
  };
  return network;
}
