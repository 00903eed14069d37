import { Keyboard } from "react-native";
import { ListPanel } from "@/components/common/list-panel";
import type { Destination } from "@/domain/navigation/destination";
import { useRuntime } from "@/hooks/use-runtime";
import { DestinationRow } from "./destination-row";

interface Props {
  items: Destination[];
  /** Each row's test id is `${testID}-${index}`. */
  testID: string;
}

export function DestinationList({ items, testID }: Props) {
  const { destinations } = useRuntime();

  function selectItem(destination: Destination): void {
    Keyboard.dismiss();
    destinations.selectDestination(destination);
  }

  return (
    <ListPanel>
      {items.map((destination, index) => (
        <DestinationRow
          key={index}
          destination={destination}
          onPress={() => selectItem(destination)}
          testID={`${testID}-${index}`}
        />
      ))}
    </ListPanel>
  );
}
