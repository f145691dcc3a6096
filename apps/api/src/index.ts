import { realServices } from "./real-services";
import { startServer } from "./server";
import { readSettings } from "./settings";

const services = realServices(readSettings(process.env));
const server = await startServer(services);
services.logger.info({ port: server.port }, "listening");

for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
