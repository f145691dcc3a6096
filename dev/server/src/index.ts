import { launch } from "./launcher/launch";

await launch("stand-ins");
