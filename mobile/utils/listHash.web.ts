import { type ListContent, hashList } from "../../core/lists";

/** A page served over plain http has no Web Crypto, which expo-crypto's digest needs. */
export const hashOnDevice = async (list: ListContent) => hashList(list);
