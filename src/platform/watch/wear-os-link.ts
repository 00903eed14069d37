import { type NativeModule, requireNativeModule } from "expo";
import type { WatchLinkStatus } from "@/domain/watch/watch-state";
import type { WatchLink } from "@/ports/watch-link";
import { logError } from "@/utils/log-error";

/** The local module in modules/taival-wear-link. It exists only on Android. */
declare class TaivalWearLinkModule extends NativeModule<{
  onRequest: (request: { nodeId: string; json: string }) => void;
  onStatusChange: () => void;
}> {
  getStatusAsync(): Promise<WatchLinkStatus>;
  sendReplyAsync(nodeId: string, json: string): Promise<void>;
}

const getModule = () => requireNativeModule<TaivalWearLinkModule>("TaivalWearLink");

export function createWearOsLink(): WatchLink {
  return {
    system: "wearOs",
    async startListening({ answerRequest, onStatusChange }) {
      const wearModule = getModule();
      wearModule.addListener("onRequest", ({ nodeId, json }) => {
        answerRequest(json)
          .then((replyJson) => wearModule.sendReplyAsync(nodeId, replyJson))
          .catch(logError);
      });
      wearModule.addListener("onStatusChange", onStatusChange);
    },
    getStatus: async () => getModule().getStatusAsync(),
  };
}
