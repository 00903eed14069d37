import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";
import { LIGHT_THEME } from "@/constants/theme";
import { i18n } from "@/i18n";

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={LIGHT_THEME}>{children}</PaperProvider>
    </I18nextProvider>
  );
}

export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
