import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { BannerProvider, RootView, ThemeProvider } from "../components";
import { queryClient } from "../models/cache";
import "./calls";
import { route } from "./router";

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider preference="light">
      <QueryClientProvider client={queryClient}>
        <RootView>
          <BannerProvider>{children}</BannerProvider>
        </RootView>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

/** Renders a screen inside the app's providers, with `params` as its route's parameters. */
export function renderScreen(ui: ReactElement, { params = {} }: Partial<typeof route> = {}) {
  route.params = params;
  return render(ui, { wrapper: Providers });
}
