import { test as baseTest } from "@playwright/test";
import { createServerClient } from "../tests/support/serverClient";
import { createAppPage } from "./appPage";

export const test = baseTest.extend({
	server: ({}, provide, { config }) => provide(createServerClient(config.metadata.apiUrl)),
	app: ({ page, locale, server }, provide) => provide(createAppPage({ page, locale, server })),
});
