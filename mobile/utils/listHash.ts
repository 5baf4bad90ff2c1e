import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { type ListContent, canonicalListText } from "../../core/lists";

export const hashOnDevice = (list: ListContent) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, canonicalListText(list));
