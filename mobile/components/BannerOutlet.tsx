import { useEffect, useId } from "react";
import { ToastBannerPresenter } from "react-native-toast-banner";
import { create } from "zustand";

const useOutlets = create<string[]>(() => []);

/** Where banners appear. Each open sheet has one, and only the newest draws, so none is covered. */
export function BannerOutlet({ root }: { root?: boolean }) {
  const id = useId();
  const newest = useOutlets((outlets) => outlets.at(-1) === id);
  useEffect(() => {
    useOutlets.setState((outlets) => (root ? [id, ...outlets] : [...outlets, id]), true);
    return () => useOutlets.setState((outlets) => outlets.filter((other) => other !== id), true);
  }, [id, root]);
  return newest && <ToastBannerPresenter />;
}
