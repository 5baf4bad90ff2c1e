import AsyncStorage from "@react-native-async-storage/async-storage";

const setItem = jest.mocked(AsyncStorage.setItem);
const store = setItem.getMockImplementation()!;

async function sizeWithout(skipped?: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== skipped);
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value).join("").length;
}

/** For the rest of the test, the disk holds no more than it does now. */
export async function fillDisk() {
  const capacity = await sizeWithout();
  setItem.mockImplementation(async (key, value) => {
    if ((await sizeWithout(key)) + value.length > capacity) throw new Error("Quota exceeded");
    return store(key, value);
  });
}

afterEach(() => void setItem.mockImplementation(store));
