import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { z } from "zod";
import { App } from "@/App";
import { createPhoneServices } from "@/services/phone";
import { createPlatformSignIn } from "@/services/phone/platform-sign-in";
import type { Services } from "@/services/services";
import { createStoreBilling } from "./modules/store-billing";

const { publicUrl } = z.object({ publicUrl: z.url() }).parse(Constants.expoConfig?.extra);

const services: Services = {
  ...createPhoneServices(publicUrl),
  billing: createStoreBilling(),
  platformSignIn: createPlatformSignIn(),
};

registerRootComponent(() => createElement(App, { services }));
