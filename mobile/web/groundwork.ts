// What is run while the screens download. Importing a module here is what has it run early.
import "@expo/metro-runtime";
import "expo";
import "react-native-web";
import "../models/DataProvider";

export { prefetchFirstScreen } from "../models/firstScreen";
