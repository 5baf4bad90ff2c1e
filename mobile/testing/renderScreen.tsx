import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { BannerProvider, ThemeProvider } from "../components";
import { route } from "./router";

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider preference="light">
      <BannerProvider>{children}</BannerProvider>
    </ThemeProvider>
  );
}

/** Renders a screen inside the theme and the banners, with `params` as its route's parameters. */
export function renderScreen(ui: ReactElement, { params = {} }: Partial<typeof route> = {}) {
  route.params = params;
  return render(ui, { wrapper: Providers });
}
