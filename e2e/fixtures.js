import { test as baseTest } from "@playwright/test";
import { createServerClient } from "../tests/support/serverClient";
import { createAppPage } from "./appPage";

export const test = baseTest.extend({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
	server: ({}, provide, { config }) => provide(createServerClient(config.metadata.apiUrl)),
	app: ({ page, locale, server }, provide) => provide(createAppPage({ page, locale, server })),
});
