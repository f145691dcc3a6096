import type { LinkingOptions } from "@react-navigation/native";
import { APP_SCHEME, PAGE_PATHS } from "@sustento/shared";
import { createURL } from "expo-linking";
import type { StackRoutes } from "./routes";

export function linkingFor(publicUrl: string): LinkingOptions<StackRoutes> {
  return {
    prefixes: [createURL("/"), `${APP_SCHEME}://`, publicUrl],
    config: {
      screens: {
        Welcome: "ingresar",
        Code: "codigo",
        Tabs: { screens: { Ask: "", History: "historial", Thesis: "tesis", Account: "cuenta" } },
        Answer: "respuesta/:id",
        Collection: "tesis/:id",
        SharedLinks: "cuenta/enlaces",
        ChangeEmail: "cuenta/correo",
        Legal: "cuenta/legal",
        SharedAnswer: `${PAGE_PATHS.sharedAnswer}/:id`,
        Invite: `${PAGE_PATHS.invite}/:code`,
      },
    },
  };
}
