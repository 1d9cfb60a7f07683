import { registerApp } from "./app/registerApp";
import { createServices } from "./services/createServices";
import { readAppConfig } from "./src/config/appConfig";

const config = readAppConfig();
if (!config.apiUrl) throw new Error("API_URL was not set when this app was built");

registerApp(createServices(config));
