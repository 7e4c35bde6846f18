import { StyleSheet } from "react-native";

export default StyleSheet.create({ window: { overflow: "hidden" } });
