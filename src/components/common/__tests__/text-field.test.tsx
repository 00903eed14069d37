import { fireEvent, screen } from "@testing-library/react-native";
import { TextField } from "@/components/common/text-field";
import { renderComponent } from "./render-component";

it("shows a keystroke before value has been updated", async () => {
  await renderComponent(<TextField label="Name" value="Halt" onChangeText={jest.fn()} />);

  await fireEvent.changeText(screen.getByLabelText("Name"), "Halti");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Halti");
});

it("replaces typed text when value changes", async () => {
  await renderComponent(<TextField label="Name" value="Halt" onChangeText={jest.fn()} />);
  await fireEvent.changeText(screen.getByLabelText("Name"), "Halti");

  await screen.rerender(<TextField label="Name" value="Saana" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Saana");
});
