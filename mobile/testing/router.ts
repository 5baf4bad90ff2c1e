import { type EffectCallback, useEffect } from "react";

export const route = { params: {} as Record<string, string> };

const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  dismissTo: jest.fn(),
  back: jest.fn(),
  setParams: jest.fn(),
  canGoBack: jest.fn(() => true),
};

const navigation = { addListener: () => () => {}, dispatch: jest.fn(), setOptions: jest.fn() };

/** A screen under test stays where it is, and `router` records where it asked to go. */
export const expoRouter = {
  router,
  useRouter: () => router,
  useNavigation: () => navigation,
  useLocalSearchParams: () => route.params,
  usePathname: () => "/",
  useIsFocused: () => true,
  useFocusEffect: (effect: EffectCallback) => useEffect(effect, [effect]),
  Redirect: ({ href }: { href: unknown }) => {
    useEffect(() => void router.replace(href), [href]);
    return null;
  },
};
