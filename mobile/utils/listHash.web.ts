import { hashList } from "../../core/lists/canonical";
import type { ListContent } from "../../core/lists/content";

/** A page served over plain http has no Web Crypto, which expo-crypto's digest needs. */
export const hashOnDevice = async (list: ListContent) => hashList(list);
