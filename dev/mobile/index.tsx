import { App } from "@sustento/mobile";
import { registerRootComponent } from "expo";
import { Platform, StyleSheet, View } from "react-native";
import { createPhoneServices } from "@/services/phone";
import type { Services } from "@/services/services";
import { apiUrl } from "./src/api-url";
import { createBrowserServices } from "./src/browser";
import { createLocalBilling } from "./src/local-billing";
import { SampleNotice } from "./src/SampleNotice";

const device = Platform.OS === "web" ? createBrowserServices(apiUrl) : createPhoneServices(apiUrl);
const services: Services = {
  ...device,
  billing: createLocalBilling(device.storage),
  platformSignIn: null,
};

registerRootComponent(() => (
  <View style={StyleSheet.absoluteFill}>
    <App services={services} />
    <SampleNotice />
  </View>
));
