import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

/** `openWhenStarted` takes the result of a `NavigationService` start, and opens the Guidance screen if it is true. */
export function useGuidanceStart() {
  const navigation = useNavigation();
  const [isStarting, setIsStarting] = useState(false);

  async function openWhenStarted(start: Promise<boolean>): Promise<boolean> {
    setIsStarting(true);
    const hasStarted = await start;
    setIsStarting(false);
    if (hasStarted) navigation.navigate("Guidance");
    return hasStarted;
  }

  return { isStarting, openWhenStarted };
}
